import { loadDefaultThaiParser, type Parser } from 'budoux';

let parser: Parser | undefined;

/** Where Thai words may begin. Hermes has no `Intl.Segmenter`, so a small model finds them. */
export const thaiWordStarts = (text: string): number[] => (parser ??= loadDefaultThaiParser()).parseBoundaries(text);

/** A phone can measure text only after drawing it, too late to plan rows. */
export const measureEms: (text: string) => number | undefined = () => undefined;
