import type { CaptionLine } from '@mvm/protocol';
import { gapLength } from '@mvm/protocol/transcript';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

interface Props {
  gap: NonNullable<CaptionLine['gap']>;
  speaker: string;
  time?: string;
}

/** Stands where speech was not written down. */
export function GapLine({ gap: { durationMs, everyone }, speaker, time }: Props) {
  const { t } = useTranslation('captions');
  const hasHeading = !everyone || time !== undefined;
  return (
    <View testID="caption-gap" className="shrink-0 gap-0.5">
      {hasHeading && (
        <View className="flex-row items-center gap-2">
          {!everyone && (
            <Text variant="label" color="primary" numberOfLines={1} className="shrink">
              {speaker}
            </Text>
          )}
          {time !== undefined && (
            <Text variant="note" color="muted">
              {time}
            </Text>
          )}
        </View>
      )}
      <View className="flex-row gap-1.5">
        <Icon inText name="warning-outline" color="muted" />
        <Text variant="original" color="muted" className="shrink">
          {t('line.gap', { length: gapLength(durationMs) })}
        </Text>
      </View>
    </View>
  );
}
