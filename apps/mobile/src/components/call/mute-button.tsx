import { useTranslation } from 'react-i18next';
import { Icon, Touchable } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession, useName } from '@/features/call/hooks/use-call';
import { useTheme } from '@/hooks';

/** To the host, someone's live microphone is a button that mutes it. */
export function MuteButton({ participantId }: { participantId: string }) {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const { call } = useCallSession();
  const name = useName(participantId);
  const mute = useAction(() => call.ask('participant.mute', { participantId }));
  return (
    <Touchable
      aria-label={t('people.muteName', { name })}
      onPress={mute.run}
      className="items-center justify-center rounded-full border"
      style={{ borderColor: colors.border }}
    >
      <Icon name="mic-outline" color="success" />
    </Touchable>
  );
}
