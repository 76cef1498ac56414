import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui';
import { TYPE } from '@/config/theme';
import { useReading } from '@/features/captions/hooks/use-reading';
import type { Rows } from '@/features/captions/strip-layout';
import { CaptionMark } from './caption-mark';

/** Shows the last `height` of a text, so that its newest words stay in view. */
function Tail({ height, children }: { height: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="justify-end overflow-hidden" style={{ maxHeight: height * fontScale }}>
      <View className="shrink-0">{children}</View>
    </View>
  );
}

interface Props extends Rows {
  id: string;
  /** A later line has taken over, so this one steps back. */
  past: boolean;
}

export const StripLine = memo(function StripLine({ id, past, main, original }: Props) {
  const reading = useReading(id);
  if (!reading) return null;
  return (
    <View testID="caption-line" className="shrink-0">
      <View className="z-10 flex-row items-center gap-2">
        <Text variant="label" color="primary" numberOfLines={1} className="shrink">
          {reading.speaker}
        </Text>
        <CaptionMark mark={reading.mark} />
      </View>
      <Tail height={main * TYPE.caption.lineHeight}>
        <Text testID="caption-main" variant="caption" color={past ? 'muted' : 'text'} lang={reading.main.language}>
          {reading.main.text}
        </Text>
      </Tail>
      {reading.original && (
        <Tail height={original * TYPE.original.lineHeight}>
          <Text testID="caption-original" variant="original" color="muted" lang={reading.original.language}>
            {reading.original.text}
          </Text>
        </Tail>
      )}
    </View>
  );
});
