import type { CaptionLine } from '@mvm/protocol';
import { clockTime } from '@mvm/protocol/transcript';
import { View } from 'react-native';
import { GapLine } from '@/components/captions/gap-line';
import { LineHeading } from '@/components/captions/line-heading';
import { Text } from '@/components/ui';
import { readingOf, type Viewer } from '@/features/captions/reading';

export function KeptLine({ line, speaker, viewer }: { line: CaptionLine; speaker: string; viewer: Viewer }) {
  if (line.gap) {
    return (
      <View className="py-3">
        <GapLine gap={line.gap} speaker={speaker} time={clockTime(line.offsetMs)} />
      </View>
    );
  }
  const reading = readingOf({ line, drafts: {} }, viewer);
  const { main, original } = reading;
  // After the end, no translation is on its way.
  const mark = reading.mark === 'translating' ? 'untranslated' : reading.mark;

  return (
    <View testID="kept-line" className="gap-0.5 py-3">
      <LineHeading reading={{ ...reading, mark, line, speaker, own: false }} time={clockTime(line.offsetMs)} />
      <Text selectable lang={main.language}>
        {main.text}
      </Text>
      {original && (
        <Text selectable variant="original" color="muted" lang={original.language}>
          {original.text}
        </Text>
      )}
    </View>
  );
}
