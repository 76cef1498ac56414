/** The page's font, as a canvas takes it. */
export const captionFont = (weight: number, pixels: number): string =>
  `${weight} ${pixels}px Inter, system-ui, sans-serif`;
