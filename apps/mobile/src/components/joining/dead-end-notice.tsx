import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Notice } from '@/components/ui';
import type { DeadEnd } from '@/features/joining/dead-end';
import type { Destination } from '@/features/joining/destination';
import { useMeetings } from '@/features/meetings/meetings';
import { meetingAt } from '@/features/meetings/order';
import { useSession } from '@/state/session';

interface Props {
  reason: DeadEnd;
  destination: Destination;
  /** Under a field where the code was typed. */
  inForm?: boolean;
}

/** Why a link leads nowhere, and what to do about it, which is different for its host. */
export function DeadEndNotice({ reason, destination, inForm }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const server = useSession()?.server;
  const { data = [] } = useMeetings();
  const ended = reason === 'meeting_ended';
  const own =
    ended && destination.kind === 'meeting' && destination.server === server && meetingAt(data, destination.code);
  const open = own
    ? {
        label: t('join.openOwn'),
        onPress: () => navigation.dispatch(StackActions.replace('MeetingDetail', { id: own.id })),
      }
    : undefined;

  if (inForm) return <Banner status="error" message={t(`error.${reason}`)} action={open} />;
  return (
    <Notice
      icon={ended ? 'flag-outline' : 'search-outline'}
      title={t(`error.${reason}`)}
      message={t(ended ? (own ? 'join.endedOwnHint' : 'join.endedHint') : 'join.notFoundHint')}
    >
      {open && <Button compact variant="outline" {...open} />}
    </Notice>
  );
}
