import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionBanner } from '@/components/call/connection-banner';
import { DeviceToggle } from '@/components/call/device-toggle';
import { LeaveDialog } from '@/components/call/leave-dialog';
import { Button, Notice, Screen, Text } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useCannotCapture } from '@/features/call/hooks/use-cannot-capture';
import { useLeaveGuard } from '@/features/call/hooks/use-leave-guard';
import type { Seat } from '@/features/call/state/call-state';
import { formatStart } from '@/utils/format-time';

export function WaitingScreen({
  seat: { meeting, self, justReads, projects },
  awaiting,
}: {
  seat: Seat;
  awaiting: 'start' | 'admission';
}) {
  const { t, i18n } = useTranslation('call');
  const { call } = useCallSession();
  const [leaving, setLeaving] = useState(false);
  const start = useAction(() => call.startMeeting());
  const canStart = self.role === 'host' && awaiting === 'start';
  const cannotCapture = useCannotCapture();
  // With no sound to keep it running, iOS would suspend the app as the screen locked, and the guest would miss the start.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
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
        {awaiting === 'start' && meeting.startAt && (
          <Text variant="label" className="text-center">
            {formatStart(meeting.startAt, i18n.language)}
          </Text>
        )}
        {!cannotCapture && !justReads && !projects && (
          <View className="flex-row gap-3 pt-3">
            <DeviceToggle kind="microphone" size={52} />
            <DeviceToggle kind="camera" size={52} />
          </View>
        )}
      </Notice>
      <LeaveDialog visible={leaving} isHost={false} onClose={() => setLeaving(false)} />
    </Screen>
  );
}
