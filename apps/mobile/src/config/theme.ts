import type { TextStyle } from 'react-native';
// JSON, so that app.config.ts can read it too. No colour is written anywhere else.
import palette from './palette.json';

export type Scheme = 'light' | 'dark';
type Gradient = [string, string, ...string[]];

const colorsOf = (scheme: Scheme) => ({
  ...palette.both,
  ...palette[scheme],
  primaryFill: palette[scheme].primaryFill as Gradient,
  callPanel: palette[scheme].callPanel as Gradient,
});

export const COLORS = { light: colorsOf('light'), dark: colorsOf('dark') };
export type Colors = (typeof COLORS)[Scheme];
export type ColorName = Exclude<keyof Colors, 'primaryFill' | 'callPanel' | 'people'>;

export const STATUS_COLORS = palette.status;
export type Status = keyof typeof STATUS_COLORS;

export const TYPE = {
  title: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  subtitle: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  original: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;
