import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { STATUS_COLORS } from '@/config/theme';

const { text, fill } = STATUS_COLORS.muted;

/** A raised hand, with a count or a place in the queue. Whatever holds it carries the label. */
export function HandMark({ number, size = 16 }: { number?: number; size?: number }) {
  return (
    <View
      aria-hidden
      className="flex-row items-center gap-0.5 rounded-full"
      style={{ backgroundColor: fill, padding: size / 4, paddingHorizontal: size / (number ? 2.5 : 4) }}
    >
      <Icon name="hand-right" size={size} tint={text} />
      {number !== undefined && (
        <Text variant="badge" allowFontScaling={false} style={{ color: text, fontSize: size - 2, lineHeight: size }}>
          {number}
        </Text>
      )}
    </View>
  );
}
