import type { LanguageCode } from '@mvm/protocol';
import { View } from 'react-native';
import { useSize } from '@/features/call/hooks/use-size';
import type { Size } from '@/features/call/tile-layout';
import { SMALL } from '@/features/captions/roll/words';
import { LEAST_ROWS, marginOf, ORIGINAL_LEADING, rowHeightOf } from '@/features/captions/strip-layout';
import { CaptionRoll } from './caption-roll';
import { OriginalRows } from './original-rows';

interface Props {
  language: LanguageCode;
  fontSize: number;
  /** Its parent's, for a window of its own, in which React Native measures nothing while the meeting's tab is hidden. */
  size?: Size;
}

/** The rolling paragraphs in any of the meeting's languages, filling their parent. */
export function RollingCaptions({ language, fontSize, size }: Props) {
  const [measured, onLayout] = useSize();
  const { width = 0, height = 0 } = size ?? measured ?? {};
  const small = Math.round(fontSize * SMALL);
  const [head, foot, rowHeight] = [fontSize, Math.round(small * ORIGINAL_LEADING), rowHeightOf(fontSize, language)];
  const margin = marginOf(fontSize);
  const hasFoot = height >= head + foot + (LEAST_ROWS + 1) * rowHeight;
  const rows = Math.max(1, Math.floor((height - head - (hasFoot ? foot : 0)) / rowHeight));
  return (
    <View className="flex-1 overflow-hidden" onLayout={onLayout}>
      {width > 2 * margin && (
        <View className="absolute">
          <CaptionRoll language={language} fontSize={fontSize} rowWidth={width} rows={rows} head={head} />
          {hasFoot && (
            <View style={{ paddingHorizontal: margin }}>
              <OriginalRows
                language={language}
                fontSize={small}
                width={width - 2 * margin}
                height={foot}
                always={false}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
