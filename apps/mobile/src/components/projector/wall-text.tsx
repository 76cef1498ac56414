import type { ComponentProps } from 'react';
import { Text } from '@/components/ui';

const LEAST_SIZE = 12;

/** Text that is sized for the wall, whatever text size the computer's owner likes. */
export function WallText({ size, style, ...rest }: ComponentProps<typeof Text> & { size: number }) {
  const fontSize = Math.round(Math.max(LEAST_SIZE, size));
  return (
    <Text
      variant="strong"
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * 1.3 }, style]}
      {...rest}
    />
  );
}
