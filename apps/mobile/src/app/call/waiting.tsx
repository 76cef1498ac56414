import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionBanner } from '@/components/call/connection-banner';
import { DeviceToggle } from '@/components/call/device-toggle';
import { LeaveDialog } from '@/components/call/leave-dialog';
import { Button, Notice, Screen } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useLeaveGuard } from '@/features/call/hooks/use-leave-guard';
import type { Seat } from '@/features/call/state/call-state';

export function WaitingScreen({ seat: { meeting, self }, awaiting }: { seat: Seat; awaiting: 'start' | 'admission' }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const [leaving, setLeaving] = useState(false);
  const start = useAction(() => call.startMeeting());
  const canStart = self.role === 'host' && awaiting === 'start';
  useLeaveGuard(() => setLeaving(true));

  return (
    <Screen
      title={meeting.title}
      footer={
        <>
          {canStart && <Button label={t('waiting.startNow')} busy={start.busy} onPress={start.run} />}
          <Button variant="outline" label={t('leave.leave')} onPress={() => call.leave()} />
        </>
      }
    >
      <ConnectionBanner />
      <Notice
        icon={awaiting === 'start' ? 'time-outline' : 'hourglass-outline'}
        title={t(`waiting.${awaiting}`)}
        message={t(canStart ? 'waiting.hostHint' : `waiting.${awaiting}Hint`)}
      >
        <View className="flex-row gap-3 pt-3">
          <DeviceToggle kind="microphone" size={52} />
          <DeviceToggle kind="camera" size={52} />
        </View>
      </Notice>
      <LeaveDialog visible={leaving} isHost={false} onClose={() => setLeaving(false)} />
    </Screen>
  );
}
