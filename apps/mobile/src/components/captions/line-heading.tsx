import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarText, Text } from '@/components/ui';
import type { NamedReading } from '@/features/captions/hooks/use-reading';
import { CaptionMark } from './caption-mark';

interface Props {
  reading: NamedReading;
  time?: string;
  /** The speaker's own, during the call. */
  color?: string;
}

/** Who spoke, and what there is to know about their line. */
export function LineHeading({ reading: { speaker, mark, line }, time, color }: Props) {
  const { t } = useTranslation('captions');
  const notes = [time, line.corrected && !line.withdrawn && t('line.corrected')].filter(Boolean);
  return (
    <View className="z-10 shrink flex-row items-center gap-2">
      <Text
        testID="speaker"
        variant="label"
        color="primary"
        numberOfLines={1}
        className="shrink"
        style={color !== undefined && { color }}
      >
        {speaker}
      </Text>
      {/* At full size these would crowd out the name. */}
      <BarText>
        {notes.length > 0 && (
          <Text variant="note" color="muted" numberOfLines={1} className="shrink-0">
            {notes.join(' · ')}
          </Text>
        )}
        <CaptionMark mark={mark} />
      </BarText>
    </View>
  );
}

export function WithdrawnNote() {
  const { t } = useTranslation('captions');
  return (
    <Text variant="original" color="muted">
      {t('line.withdrawn')}
    </Text>
  );
}
