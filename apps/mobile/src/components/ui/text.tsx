import { Platform, Text as NativeText, type TextProps } from 'react-native';
import { FONT_FAMILY } from '@/config/fonts';
import { TYPE, type ColorName } from '@/config/theme';
import { useTheme } from '@/hooks';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  /**
   * A BCP-47 tag, for text that is not in the interface's language. A browser picks glyph shapes and a screen reader's
   * voice by it. iOS picks only VoiceOver's voice and Android nothing: there the device's languages decide the shapes.
   */
  lang?: string;
}

export function Text({ variant = 'body', color = 'text', lang, style, ...rest }: Props) {
  const { colors } = useTheme();
  const language = Platform.OS === 'web' ? { lang } : { accessibilityLanguage: lang };
  return (
    <NativeText
      {...language}
      {...rest}
      style={[TYPE[variant], { fontFamily: FONT_FAMILY, color: colors[color] }, style]}
    />
  );
}
