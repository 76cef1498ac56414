import { View } from 'react-native';
import { Gradient, Text } from '@/components/ui';

/** A name's first letter, with its accents, or its first emoji. */
const initialOf = (name: string) => /[\p{L}\p{N}\p{So}]\p{M}*/u.exec(name)?.[0].toUpperCase() ?? '';

export function Avatar({ name, size }: { name: string; size: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <Gradient name="primaryFill" />
      <Text
        variant="strong"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size }}
      >
        {initialOf(name)}
      </Text>
    </View>
  );
}
