import { isWellBeforeStart, type Meeting } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionBanner } from '@/components/call/connection-banner';
import { DeviceToggle } from '@/components/call/device-toggle';
import { HostSignIn } from '@/components/call/host-sign-in';
import { LeaveDialog } from '@/components/call/leave-dialog';
import { Button, Notice, Screen, Text } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useCannotCapture } from '@/features/call/hooks/use-cannot-capture';
import { useLeaveGuard } from '@/features/call/hooks/use-leave-guard';
import type { Seat } from '@/features/call/state/call-state';
import { useInvite } from '@/features/invitations';
import { useScreenOn } from '@/hooks/use-screen-on';
import { dateLocale } from '@/utils/date-locale';
import { formatStart } from '@/utils/format-time';

function StartTime({ meeting, startAt, isEarly }: { meeting: Meeting; startAt: string; isEarly: boolean }) {
  const { t, i18n } = useTranslation(['call', 'app']);
  const { addToCalendar } = useInvite(meeting);
  const time = formatStart(startAt, dateLocale(i18n.language));
  return (
    <View className="items-center gap-1">
      <Text variant="label" className="text-center">
        {meeting.repeats ? t('waiting.next', { time }) : time}
      </Text>
      {meeting.repeats && (
        <Text variant="note" color="muted" className="text-center">
          {t(`waiting.every_${meeting.repeats.every}`)}
        </Text>
      )}
      {isEarly && (
        <Button
          compact
          variant="plain"
          icon="calendar-outline"
          label={t('app:invitation.calendar')}
          onPress={addToCalendar}
        />
      )}
    </View>
  );
}

export function WaitingScreen({ seat, awaiting }: { seat: Seat; awaiting: 'start' | 'admission' }) {
  const { meeting, self, justReads, projects } = seat;
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const [leaving, setLeaving] = useState(false);
  const start = useAction(() => call.startMeeting());
  const canStart = self.role === 'host' && awaiting === 'start';
  const [arrivedAtMs] = useState(() => Date.now());
  const isEarly = awaiting === 'start' && isWellBeforeStart(meeting, arrivedAtMs);
  const guestHint = isEarly ? 'waiting.earlyHint' : (`waiting.${awaiting}Hint` as const);
  const cannotCapture = useCannotCapture();
  // With no sound to keep it running, iOS would suspend the app as the screen locked, and the guest would miss the start.
  useScreenOn();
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
        message={t(canStart ? 'waiting.hostHint' : guestHint)}
      >
        {awaiting === 'start' && meeting.startAt && (
          <StartTime meeting={meeting} startAt={meeting.startAt} isEarly={isEarly} />
        )}
        {!cannotCapture && !justReads && !projects && (
          <View className="flex-row gap-3 pt-3">
            <DeviceToggle kind="microphone" size={52} />
            <DeviceToggle kind="camera" size={52} />
          </View>
        )}
      </Notice>
      <HostSignIn seat={seat} />
      <LeaveDialog visible={leaving} onClose={() => setLeaving(false)} />
    </Screen>
  );
}
