import type { ReactNode } from 'react';

/** Fills its parent with a picture that can be zoomed and panned, while the rest of the screen stays as it is. */
export interface ZoomableProps {
  label: string;
  /** The picture's width over its height. Until that is known, it has the parent's shape. */
  aspect: number | undefined;
  /** A new page is shown from its top, at the same zoom. */
  page?: number;
  /** Fills the picture's box, and is sent no touches. */
  children: ReactNode;
}
