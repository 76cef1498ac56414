import type { Meeting } from '@mvm/protocol';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Spinner } from '@/components/ui';
import { useAskSignIn } from '@/features/accounts/use-ask-sign-in';
import { useMeetings } from '@/features/meetings/meetings';
import { useErrorText, useGoBack } from '@/hooks';
import { useSession } from '@/state/session';

interface Props {
  id: string;
  title: string;
  children: (meeting: Meeting) => ReactNode;
}

/** Shows a screen about one of the host's meetings, or else why it can't. */
export function WithMeeting({ id, title, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const errorText = useErrorText();
  const session = useSession();
  const signIn = useAskSignIn();
  const focused = useIsFocused();
  const { data, error, isFetching, refetch } = useMeetings();

  const meeting = data?.find((candidate) => candidate.id === id);
  const [lastSeen, setLastSeen] = useState(meeting);
  if (meeting && meeting !== lastSeen) setLastSeen(meeting);

  // An expired session takes the list away, but must not take a half-edited form with it. Nor should a deleted
  // meeting's screen change as it slides out.
  const shown = meeting ?? (!data || !focused ? lastSeen : undefined);
  if (shown) return children(shown);

  function absence() {
    if (isFetching) return <Spinner />;
    if (!session) {
      return (
        <Notice icon="lock-closed-outline" title={t('detail.signInFirst')}>
          <Button compact {...signIn} />
        </Notice>
      );
    }
    if (error || !data) {
      return (
        <Notice icon="cloud-offline-outline" title={error ? errorText(error) : t('error.unreachable')}>
          <Button compact label={t('common.retry')} onPress={() => void refetch()} />
        </Notice>
      );
    }
    return (
      <Notice icon="search-outline" title={t('error.meeting_not_found')} message={t('detail.notFoundHint')}>
        <Button
          compact
          label={t('common.backToHome')}
          onPress={() => navigation.dispatch(StackActions.popTo('Home'))}
        />
      </Notice>
    );
  }

  return (
    <Screen title={title} onBack={goBack}>
      {absence()}
    </Screen>
  );
}
