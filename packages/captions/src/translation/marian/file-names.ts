import { basename, dirname } from 'node:path';
import { languageOfTag } from '@mvm/protocol';
import type { Pair } from '../translator.ts';

/** Mozilla's names, such as `model.enja.intgemm.alphas.bin`, `srcvocab.enja.spm` and `lex.50.50.enja.s2t.bin`. */
const FILE_NAME =
  /^(model|vocab|srcvocab|trgvocab|lex)(?:\.\d+)*\.([a-z]{2})-?([a-z]{2})\.(?:.+\.)?(?:bin|spm)(\.gz)?$/;

export interface NamedFile extends Pair {
  path: string;
  folder: string;
  role: string;
  isPacked: boolean;
}

/** The files among `paths` that belong to a model for our languages. */
export function namedFiles(paths: readonly string[]): NamedFile[] {
  return paths.flatMap((path) => {
    const [, role, first = '', second = '', gz] = FILE_NAME.exec(basename(path).toLowerCase()) ?? [];
    const [from, to] = [languageOfTag(first), languageOfTag(second)];
    return role && from && to ? [{ path, folder: dirname(path), role, from, to, isPacked: Boolean(gz) }] : [];
  });
}
