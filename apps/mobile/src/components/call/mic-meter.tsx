import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { useDevices } from '@/features/call/hooks/use-call';
import { useMicLevel } from '@/features/call/hooks/use-mic-level';
import { useTheme } from '@/hooks';

/** The level at which each bar lights. The steps widen, as hearing's do. */
const STEPS = [0.02, 0.05, 0.1, 0.17, 0.26, 0.38];

export function MicMeter() {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const track = useDevices(({ microphone, tracks }) => (microphone.status === 'on' ? tracks.microphone : undefined));
  const level = useMicLevel(track);
  if (!track || level === undefined) return null;

  const lit = STEPS.filter((step) => level >= step).length;
  return (
    <View
      role="meter"
      aria-label={t('microphone.level')}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={lit}
      className="flex-row items-center gap-[3px] rounded-full py-1.5 pl-2 pr-3"
      style={{ backgroundColor: colors.videoLabel }}
    >
      <Icon name="mic-outline" size={16} color="onFill" />
      {STEPS.map((step, index) => (
        <View
          key={step}
          className="h-3.5 w-1 rounded-full"
          style={{ backgroundColor: index < lit ? colors.speakingRing : colors.muted }}
        />
      ))}
    </View>
  );
}
