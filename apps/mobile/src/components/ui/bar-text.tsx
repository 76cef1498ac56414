import { createContext, type ReactNode } from 'react';

/** The most that text may grow with the person's text size. */
export const TextScaleLimit = createContext<number | undefined>(undefined);
export const IN_BARS = 1.4;

/** Around bars and what lies over video, whose text grows only so far, so that the content keeps its room. */
export function BarText({ children }: { children: ReactNode }) {
  return <TextScaleLimit value={IN_BARS}>{children}</TextScaleLimit>;
}
