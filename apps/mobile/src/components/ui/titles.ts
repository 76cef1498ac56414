import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { Text } from 'react-native';
import { createStore, useStore } from 'zustand';

export const newTitles = () => createStore<readonly Text[]>(() => []);

/** The mounted headings of the screens, or of one sheet or dialog. A toast keeps clear of those that it is drawn among. */
export const Titles = createContext(newTitles());

export const useTitles = (): readonly Text[] => useStore(useContext(Titles));

export function useTitleRef(isTitle: boolean): RefObject<Text | null> {
  const ref = useRef<Text>(null);
  const store = useContext(Titles);
  useEffect(() => {
    const title = ref.current;
    if (!isTitle || !title) return;
    store.setState((titles) => [...titles, title], true);
    return () => store.setState((titles) => titles.filter((other) => other !== title), true);
  }, [isTitle, store]);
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
