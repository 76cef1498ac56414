import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { messageOf, Problem } from '../problem.ts';
import { marianPairsIn } from './marian/files.ts';
import { HUB_ROWS, type HubRow } from './rows.ts';

export type Source =
  | { type: 'default' }
  /** Mozilla's models, from the hub or from a folder. */
  | { type: 'marian'; folder?: string }
  | { type: 'hub'; row: HubRow }
  | { type: 'file'; path: string }
  | { type: 'server'; address: URL };

export const MARIAN_NAME = 'Firefox-Translations';
const NAMES = [MARIAN_NAME, ...HUB_ROWS.map(({ name }) => name)];
export const REMEDY = `Set MVM_TRANSLATOR to ${NAMES.join(', ')}, a folder of Mozilla's models, a .gguf file or an OpenAI-compatible address.`;

/** A vision part, or a later piece of a split model, which is loaded through its first. */
const COMPANION = /mmproj|-(?!00001)\d{5}-of-\d{5}\./i;

function modelAt(path: string): Source {
  if (!statSync(path).isDirectory()) return { type: 'file', path };
  const names = readdirSync(path).filter((name) => /\.gguf$/i.test(name) && !COMPANION.test(name));
  if (names.length === 1) return { type: 'file', path: join(path, ...names) };
  if (marianPairsIn(path).length > 0) return { type: 'marian', folder: path };
  throw new Error(`the folder holds ${names.length} .gguf models, not one, and none of Mozilla's`);
}

/** Reads MVM_TRANSLATOR. */
export function readSource(setting = ''): Source {
  const text = setting.trim();
  if (!text) return { type: 'default' };
  if (/^https?:\/\//i.test(text)) {
    if (!URL.canParse(text)) throw new Problem(`The translator's address is malformed. ${REMEDY}`);
    const address = new URL(text);
    if (address.username || address.password) {
      throw new Problem("The translator's address holds a password. Put the key in MVM_TRANSLATOR_KEY instead.");
    }
    return { type: 'server', address };
  }
  if (text.toLowerCase() === MARIAN_NAME.toLowerCase()) return { type: 'marian' };
  const row = HUB_ROWS.find(({ name, repo }) => [name, repo].some((it) => it.toLowerCase() === text.toLowerCase()));
  if (row) return { type: 'hub', row };
  try {
    return modelAt(resolve(text));
  } catch (error) {
    const why = (error as NodeJS.ErrnoException).code === 'ENOENT' ? 'no such model, file or folder' : messageOf(error);
    throw new Problem(`Can't find the translator ${JSON.stringify(text)} (${why}). ${REMEDY}`);
  }
}
