import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { messageOf, Problem } from '../problem.ts';
import { HUB_ROWS, type HubRow } from './rows.ts';

export type Source =
  | { type: 'default' }
  | { type: 'hub'; row: HubRow }
  | { type: 'file'; path: string }
  | { type: 'server'; address: URL };

export const REMEDY = `Set MVM_TRANSLATOR to ${HUB_ROWS.map(({ name }) => name).join(', ')}, a .gguf file or an OpenAI-compatible address.`;

/** A vision part, or a later piece of a split model, which is loaded through its first. */
const COMPANION = /mmproj|-(?!00001)\d{5}-of-\d{5}\./i;

function modelAt(path: string): string {
  if (!statSync(path).isDirectory()) return path;
  const names = readdirSync(path).filter((name) => /\.gguf$/i.test(name) && !COMPANION.test(name));
  if (names.length === 1) return join(path, ...names);
  throw new Error(`the folder holds ${names.length} .gguf models, not one`);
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
  const row = HUB_ROWS.find(({ name, repo }) => [name, repo].some((it) => it.toLowerCase() === text.toLowerCase()));
  if (row) return { type: 'hub', row };
  try {
    return { type: 'file', path: modelAt(resolve(text)) };
  } catch (error) {
    const why = (error as NodeJS.ErrnoException).code === 'ENOENT' ? 'no such model, file or folder' : messageOf(error);
    throw new Problem(`Can't find the translator ${JSON.stringify(text)} (${why}). ${REMEDY}`);
  }
}
