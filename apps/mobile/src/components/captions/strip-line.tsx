import { memo } from 'react';
import { useWindowDimensions, View, type TextStyle } from 'react-native';
import { Text } from '@/components/ui';
import { useReading } from '@/features/captions/hooks/use-reading';
import { useCaptionPreferences } from '@/features/captions/preferences';
import type { Passage } from '@/features/captions/reading';
import { captionType, type Rows } from '@/features/captions/strip-layout';
import { GapLine } from './gap-line';
import { LineHeading, WithdrawnNote } from './line-heading';

/** A browser that keeps Japanese phrases whole would move a growing one to the next row as it is being read. */
const BREAK_ANYWHERE = { wordBreak: 'normal', lineBreak: 'normal' } as TextStyle;

interface TailProps {
  part: keyof Rows;
  passage: Passage;
  rows: number;
  muted: boolean;
}

/** Shows the last rows of a text, so that its newest words stay in view. */
function Tail({ part, passage: { text, language }, rows, muted }: TailProps) {
  const { fontScale } = useWindowDimensions();
  const textSize = useCaptionPreferences((preferences) => preferences.textSize);
  const type = captionType(part, textSize);
  return (
    <View className="justify-end overflow-hidden" style={{ maxHeight: rows * type.lineHeight * fontScale }}>
      <View className="shrink-0">
        <Text
          testID={`caption-${part}`}
          variant={part === 'main' ? 'caption' : 'original'}
          color={muted ? 'muted' : 'text'}
          lang={language}
          // Android would otherwise even out the earlier rows whenever a word is added.
          textBreakStrategy="simple"
          style={[type, language === 'ja' && BREAK_ANYWHERE]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

interface Props extends Rows {
  id: string;
  /** A later line has taken over, so this one steps back. */
  past: boolean;
}

export const StripLine = memo(function StripLine({ id, past, ...rows }: Props) {
  const reading = useReading(id);
  const showOriginal = useCaptionPreferences((preferences) => preferences.showOriginal);
  if (!reading) return null;
  const { main, original, own, line, speaker } = reading;
  if (line.gap) return <GapLine gap={line.gap} speaker={speaker} />;
  // Speakers always see their own words, so that they can tell when they were misheard.
  const large = own && !showOriginal ? (original ?? main) : main;
  return (
    <View testID="caption-line" className="shrink-0">
      <LineHeading reading={reading} />
      {line.withdrawn ? <WithdrawnNote /> : <Tail part="main" passage={large} rows={rows.main} muted={past} />}
      {showOriginal && original && <Tail part="original" passage={original} rows={rows.original} muted />}
    </View>
  );
});
