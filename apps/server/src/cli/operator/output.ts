import type { DatabaseOptions } from '../../platform/database/database.ts';

export interface OperatorOptions extends DatabaseOptions {
  json?: boolean;
}

/** What a terminal would obey: control characters, line breaks and the marks that reorder text. */
const ACTIVE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/** Spells those out as JSON does, so it suits JSON too, which by itself leaves some of them in. */
export const inert = (text: string): string =>
  text.replace(ACTIVE, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

export const toTheSecond = (instant: string): string => new Date(instant).toISOString().replace(/\.\d+Z$/, 'Z');

/** Prints a record as one line of JSON, or as the lines that `describe` gives. */
export function print<Item>(item: Item, { json }: OperatorOptions, describe: (item: Item) => string[]): void {
  for (const line of json ? [JSON.stringify(item)] : describe(item)) console.log(inert(line));
}
