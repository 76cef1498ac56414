import { replaced, verbatimIn } from '../verbatim.ts';
import { namesIn } from './names.ts';
import { IN_SIMPLIFIED, IN_TRADITIONAL, type Surname } from './surnames.ts';

type Convert = (text: string) => string;

const sparing =
  (surnames: Record<string, Surname>) =>
  (convert: Convert): Convert =>
  (text) =>
    replaced(
      text,
      verbatimIn(text),
      ({ start, end }) => text.slice(start, end),
      (prose) => replaced(prose, namesIn(prose, surnames), ({ written }) => written, convert),
    );

/** These make one of OpenCC's converters leave surnames, code, addresses and file names as they are. */
export const intoTraditional = sparing(IN_SIMPLIFIED);
export const intoSimplified = sparing(IN_TRADITIONAL);
