import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const pathOf = (name: string) => fileURLToPath(new URL(name, import.meta.url));

export function tinyFiles(from: string, to: string) {
  const pair = from + to;
  const vocabulary = (side: string) => pathOf(`models/${pair}/${to === 'en' ? '' : side}vocab.${pair}.spm`);
  return {
    model: pathOf(`models/${pair}/model.${pair}.intgemm.alphas.bin`),
    sourceVocabulary: vocabulary('src'),
    targetVocabulary: vocabulary('trg'),
    shortlist: pathOf(`models/${pair}/lex.50.50.${pair}.s2t.bin`),
  };
}

function rowsOf(name: string) {
  const lines = readFileSync(pathOf(name), 'utf8').trim().split('\n');
  return lines.map((line) => line.split('\t')).map(([en, ja, zh]) => ({ en, ja, zh }));
}

export const KNOWN = rowsOf('known.tsv');
export const UNSEEN = rowsOf('unseen.tsv');
