import { DIRECTION_MARKS, isolate, type Direction } from '@mvm/protocol';
import { memo } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { Text } from '@/components/ui';
import { mixesDirections, type Run } from '@/features/captions/roll/runs';
import { SMALL } from '@/features/captions/roll/words';
import { marginOf } from '@/features/captions/strip-layout';
import { useTheme } from '@/hooks';
import { RowText } from './row-text';

const TEST_IDS = { large: 'caption-main', foreign: 'caption-foreign', name: 'speaker', note: 'caption-note' };
const WEB = Platform.OS === 'web';

interface Props {
  runs: Run[];
  /** In its paragraph. */
  index: number;
  fontSize: number;
  lineHeight: number;
  /** The reader's language's. */
  direction: Direction;
  speakerColor: string;
}

function Row({ runs, index, fontSize, lineHeight, direction, speakerColor }: Props) {
  const { colors } = useTheme();
  // In a browser, smaller words with a height of their own would shift the row's baseline.
  const large: TextStyle = { fontSize, lineHeight: WEB ? 0 : lineHeight, ...(WEB && { whiteSpace: 'pre' }) };
  const small = { ...large, fontSize: fontSize * SMALL };
  const styles = {
    large,
    name: { ...small, color: speakerColor },
    foreign: { ...small, fontWeight: '400' },
    note: { ...small, fontWeight: '400', color: colors.muted },
  } as const;
  // A phone rounds each text's height, which would add up over stacked rows.
  const place = { position: 'absolute', top: index * lineHeight } as const;
  const sides = direction === 'rtl' ? { left: 0, right: marginOf(fontSize) } : { left: marginOf(fontSize), right: 0 };
  const isMixed = mixesDirections(runs, direction);
  return (
    <RowText
      testID="caption-row"
      variant="caption"
      dir={direction}
      style={{ fontSize, lineHeight, ...place, ...sides }}
    >
      {/* An older Android looks into an isolate for the row's first letter. */}
      {isMixed && DIRECTION_MARKS[direction]}
      {runs.map(({ kind, text, lineId, language, direction: own }, key) => (
        <Text
          key={key}
          testID={TEST_IDS[kind]}
          {...(WEB && { dataSet: { line: lineId } })}
          variant="caption"
          allowFontScaling={false}
          lang={language}
          dir="inherit"
          style={styles[kind]}
        >
          {isMixed ? isolate(text, own) : text}
        </Text>
      ))}
    </RowText>
  );
}

export const RollRow = memo(Row, (a, b) => JSON.stringify(a) === JSON.stringify(b));
