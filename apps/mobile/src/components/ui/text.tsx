import {
  DIRECTION_MARKS,
  directionOf,
  hasRightToLeft,
  marked,
  withNumbersInPlace,
  type Direction,
} from '@mvm/protocol';
import { use, type ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type StyleProp, type TextProps, type TextStyle } from 'react-native';
import { useFont } from '@/config/fonts';
import { TYPE, type ColorName } from '@/config/theme';
import { useFontScale, useTheme } from '@/hooks';
import { leadingOf, withRoomFor } from '@/utils/leading';
import { TextScaleLimit } from './bar-text';
import { useTitleRef } from './titles';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  /** A BCP-47 tag, for text that is not in the interface's language. It picks glyph shapes, direction and a voice. */
  lang?: string;
  /** Where `lang` doesn't tell. A piece within another text inherits, or it would be ordered and joined by itself. */
  dir?: Direction | 'inherit';
}

const WEB = Platform.OS === 'web';
const RIGHT_TO_LEFT: TextStyle = WEB ? {} : { textAlign: 'right', writingDirection: 'rtl' };
const AT_THE_LEFT: TextStyle = { textAlign: 'left' };
const INHERITING = (WEB ? { unicodeBidi: 'normal' } : {}) as TextStyle;

/** What a phone does by itself, and react-native-web doesn't. */
function enlarged({ fontSize = 0, lineHeight = 0 }: TextStyle, scale: number): TextStyle {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Android has no setting for a text's direction. */
function withMarks(children: ReactNode, direction: Direction): ReactNode {
  if (typeof children === 'string') return (WEB ? withNumbersInPlace : marked)(children, direction);
  if (WEB || direction === 'ltr') return children;
  return (
    <>
      {DIRECTION_MARKS.rtl}
      {children}
    </>
  );
}

export function Text({ variant = 'body', color = 'text', lang, dir, style, children, ...rest }: Props) {
  const { colors } = useTheme();
  const font = useFont(lang);
  const ref = useTitleRef(rest.role === 'heading');
  const limit = use(TextScaleLimit);
  const scale = Math.min(useFontScale(), limit ?? Infinity);
  const isPiece = dir === 'inherit';
  const words = typeof children === 'string' && !isPiece ? children : '';
  const direction = isPiece ? undefined : (dir ?? (lang === undefined ? undefined : directionOf(words, lang)));

  // An Arabic name in a list stands where the others do.
  const isListed = rest.numberOfLines !== undefined && !rest.className?.includes('text-center');
  const unknown = !direction && isListed && hasRightToLeft(words) && AT_THE_LEFT;
  const flow = isPiece ? INHERITING : direction === 'rtl' ? RIGHT_TO_LEFT : unknown;
  const styles: StyleProp<TextStyle>[] = [TYPE[variant], font, { color: colors[color] }, flow, style];
  if (leadingOf(words) > 0) styles.push(withRoomFor(words, StyleSheet.flatten(styles)));
  if (WEB && scale !== 1 && rest.allowFontScaling !== false) styles.push(enlarged(StyleSheet.flatten(styles), scale));
  const language = WEB ? { lang, dir: direction } : { accessibilityLanguage: lang };
  return (
    <NativeText ref={ref} {...language} maxFontSizeMultiplier={limit} {...rest} style={styles}>
      {direction ? withMarks(children, direction) : children}
    </NativeText>
  );
}
