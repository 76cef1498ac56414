import { View } from 'react-native';
import { RollingCaptions } from '@/components/captions/rolling-captions';
import { BarText, Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import type { Size } from '@/features/call/tile-layout';
import { useFloatNotice } from '@/features/float/use-float-notice';
import { useTheme } from '@/hooks';

const PADDING = 12;

/** What a floating window holds. It is told its size, since a page that is out of sight measures nothing. */
export function FloatingText({ size: { width, height }, fontSize }: { size: Size; fontSize: number }) {
  const { colors } = useTheme();
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const notice = useFloatNotice();
  const inner = { width: width - 2 * PADDING, height: height - PADDING };
  return (
    <View
      role="main"
      style={{
        width,
        height,
        paddingHorizontal: PADDING,
        paddingVertical: PADDING / 2,
        backgroundColor: colors.background,
      }}
    >
      <RollingCaptions language={language} fontSize={fontSize} size={inner} />
      {notice !== undefined && (
        <View className="absolute inset-x-0 top-0 p-3" style={{ backgroundColor: colors.background }}>
          <BarText>
            <Text role="status" color="muted">
              {notice}
            </Text>
          </BarText>
        </View>
      )}
    </View>
  );
}
