import { memo } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { Text } from '@/components/ui';
import { SMALL, type Word } from '@/features/captions/roll/words';
import { marginOf, rowHeightOf } from '@/features/captions/strip-layout';
import { useTheme } from '@/hooks';
import { RowText } from './row-text';

interface Run {
  kind: Word['kind'];
  text: string;
  lineId?: string;
  language?: string;
}

export function runsOf(row: readonly Word[]): Run[] {
  const runs: Run[] = [];
  for (const { kind, text, said } of row) {
    const last = runs.at(-1);
    if (last?.kind === kind && last.lineId === said?.sentence.lineId) last.text += text;
    else runs.push({ kind, text, lineId: said?.sentence.lineId, language: said?.sentence.language });
  }
  return runs;
}

const TEST_IDS = { large: 'caption-main', foreign: 'caption-foreign', name: 'speaker', note: 'caption-note' };
const WEB = Platform.OS === 'web';

interface Props {
  runs: Run[];
  /** In its paragraph. */
  index: number;
  fontSize: number;
  speakerColor: string;
}

function Row({ runs, index, fontSize, speakerColor }: Props) {
  const { colors } = useTheme();
  const lineHeight = rowHeightOf(fontSize);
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
  const place = { position: 'absolute', top: index * lineHeight, left: marginOf(fontSize), right: 0 } as const;
  return (
    <RowText testID="caption-row" variant="caption" style={{ fontSize, lineHeight, ...place }}>
      {runs.map(({ kind, text, lineId, language }, key) => (
        <Text
          key={key}
          testID={TEST_IDS[kind]}
          {...(WEB && { dataSet: { line: lineId } })}
          variant="caption"
          allowFontScaling={false}
          lang={language}
          style={styles[kind]}
        >
          {text}
        </Text>
      ))}
    </RowText>
  );
}

export const RollRow = memo(Row, (a, b) => JSON.stringify(a) === JSON.stringify(b));
