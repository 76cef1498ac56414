import type { Text } from 'react-native';
import { create } from 'zustand';

/** The headings that are mounted, which a toast keeps clear of. */
export const useTitles = create<readonly Text[]>(() => []);

export function trackTitle(title: Text): () => void {
  useTitles.setState((titles) => [...titles, title], true);
  return () => useTitles.setState((titles) => titles.filter((other) => other !== title), true);
}

export type Span = [top: number, height: number];

/** Clears the round buttons that stand beside a title, too. */
const MARGIN = 16;

/** The highest place from `top` down where something of this height covers no title. */
export const clearOf = (titles: Span[], [top, height]: Span): number =>
  [...titles]
    .sort(([a], [b]) => a - b)
    .reduce((place, [y, tall]) => (tall && y < place + height ? Math.max(place, y + tall + MARGIN) : place), top);
