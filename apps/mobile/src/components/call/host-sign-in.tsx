import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useAskSignIn } from '@/features/accounts/use-ask-sign-in';
import { useCallSession } from '@/features/call/hooks/use-call';
import type { Seat } from '@/features/call/state/call-state';
import { useServer } from '@/state/server';
import { useSession } from '@/state/session';

/** For a host who opened their own link while signed out, and so waits for themselves. */
export function HostSignIn({ seat: { meeting, self, projects } }: { seat: Seat }) {
  const { t } = useTranslation('call');
  const { server } = useCallSession().entry;
  const isOwnServer = useServer() === server;
  const user = useSession()?.user;
  const signIn = useAskSignIn();
  if (!isOwnServer || projects || self.role === 'host') return null;
  if (user && user.id !== meeting.hostUserId) {
    return (
      <Text variant="note" color="muted" className="text-center">
        {t('waiting.notHost', { name: user.displayName })}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text variant="note" color="muted">
        {t('waiting.areYouHost')}
      </Text>
      <Button compact variant="plain" className="!px-2" {...signIn} />
    </View>
  );
}
