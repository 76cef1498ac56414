import type { ComponentProps } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { Text } from '@/components/ui';

const ONE_ROW = Platform.select({
  web: { style: { whiteSpace: 'pre' } as TextStyle },
  // The system's bold text is wider than was planned for.
  default: { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.8, style: undefined },
});

/** A row that has already been broken to fit, at a size that already allows for the person's text size. */
export function RowText({ style, ...rest }: ComponentProps<typeof Text>) {
  return <Text {...rest} {...ONE_ROW} allowFontScaling={false} style={[ONE_ROW.style, style]} />;
}
