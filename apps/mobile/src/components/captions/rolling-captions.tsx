import type { LanguageCode } from '@mvm/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import type { Size } from '@/features/call/tile-layout';
import { SMALL } from '@/features/captions/roll/words';
import { LEAST_ROWS, ROLL_MARGIN, rowHeightOf } from '@/features/captions/strip-layout';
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
  const [measured, setMeasured] = useState<Size>();
  const { width = 0, height = 0 } = size ?? measured ?? {};
  const small = Math.round(fontSize * SMALL);
  const [head, foot, rowHeight] = [fontSize, rowHeightOf(small), rowHeightOf(fontSize)];
  const hasFoot = height >= head + foot + (LEAST_ROWS + 1) * rowHeight;
  const rows = Math.max(1, Math.floor((height - head - (hasFoot ? foot : 0)) / rowHeight));
  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}>
      {width > ROLL_MARGIN && (
        <View className="absolute">
          <CaptionRoll language={language} fontSize={fontSize} rowWidth={width} rows={rows} head={head} />
          {hasFoot && (
            <View style={{ paddingLeft: ROLL_MARGIN }}>
              <OriginalRows language={language} fontSize={small} width={width - ROLL_MARGIN} rows={1} always={false} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
