import { useEffect, useRef, type RefObject } from 'react';
import type { Text } from 'react-native';
import { create } from 'zustand';

/** The headings that are mounted, which a toast keeps clear of. */
export const useTitles = create<readonly Text[]>(() => []);

export function useTitleRef(isTitle: boolean): RefObject<Text | null> {
  const ref = useRef<Text>(null);
  useEffect(() => {
    const title = ref.current;
    if (!isTitle || !title) return;
    useTitles.setState((titles) => [...titles, title], true);
    return () => useTitles.setState((titles) => titles.filter((other) => other !== title), true);
  }, [isTitle]);
  return ref;
}

export type Span = [top: number, height: number];

/** Clears the round buttons that stand beside a title, too. */
const MARGIN = 16;

/** The highest place from `top` down where something of this height covers no title. */
export const clearOf = (titles: Span[], [top, height]: Span): number =>
  [...titles]
    .sort(([a], [b]) => a - b)
    .reduce((place, [y, tall]) => (tall && y < place + height ? Math.max(place, y + tall + MARGIN) : place), top);
