import { use } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useFont } from '@/config/fonts';
import { TYPE, type ColorName } from '@/config/theme';
import { useFontScale, useTheme } from '@/hooks';
import { TextScaleLimit } from './bar-text';
import { useTitleRef } from './titles';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  /** A BCP-47 tag, for text that is not in the interface's language. It picks glyph shapes and a screen reader's voice. */
  lang?: string;
}

/** What a phone does by itself, and react-native-web doesn't. */
function enlarged({ fontSize = 0, lineHeight = 0 }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({ variant = 'body', color = 'text', lang, style, ...rest }: Props) {
  const { colors } = useTheme();
  const font = useFont(lang);
  const ref = useTitleRef(rest.role === 'heading');
  const limit = use(TextScaleLimit);
  const scale = Math.min(useFontScale(), limit ?? Infinity);
  const scales = Platform.OS === 'web' && scale !== 1 && rest.allowFontScaling !== false;
  const styles = [TYPE[variant], font, { color: colors[color] }, style];
  const language = Platform.OS === 'web' ? { lang } : { accessibilityLanguage: lang };
  return (
    <NativeText
      ref={ref}
      {...language}
      maxFontSizeMultiplier={limit}
      {...rest}
      style={scales ? [...styles, enlarged(StyleSheet.flatten(styles), scale)] : styles}
    />
  );
}
