import type { ReactNode } from 'react';

export interface GlideProps {
  /** How far the content has scrolled, in points. */
  offset: number;
  children: ReactNode;
}
