import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useReading } from '@/features/captions/hooks/use-reading';
import { clockTime } from '@/features/captions/transcript-text';
import { CaptionMark } from './caption-mark';

export const TranscriptLine = memo(function TranscriptLine({ id }: { id: string }) {
  const reading = useReading(id);
  if (!reading) return null;
  const { speaker, offsetMs, mark, main, original } = reading;
  return (
    <View testID="transcript-line" className="gap-0.5 px-4 py-2.5">
      <View className="z-10 flex-row items-center gap-2">
        <Text variant="label" color="primary" numberOfLines={1} className="shrink">
          {speaker}
        </Text>
        <Text variant="note" color="muted">
          {clockTime(offsetMs)}
        </Text>
        <CaptionMark mark={mark} />
      </View>
      <Text selectable variant="caption" lang={main.language}>
        {main.text}
      </Text>
      {original && (
        <Text selectable variant="original" color="muted" lang={original.language}>
          {original.text}
        </Text>
      )}
    </View>
  );
});
