import { basename } from 'node:path';
import { Problem } from '../../problem.ts';
import { inWords, isPair, type Pair } from '../translator.ts';
import { CATALOGUE, fetchPublished } from './catalogue.ts';
import type { NamedFile } from './file-names.ts';
import { filesUnder, readyToRead } from './folder.ts';
import type { MarianFiles } from './marian.ts';

const isFor = (pair: Pair) => (other: Pair) => isPair(pair, other);

/** The one file in a role. Those beside the model come first, and an unpacked file stands for its `.gz` too. */
function theOnly(role: string, files: readonly NamedFile[], model?: NamedFile): NamedFile | undefined {
  const all = files.filter((file) => file.role === role && !files.some(({ path }) => `${path}.gz` === file.path));
  const beside = all.filter(({ folder }) => folder === model?.folder);
  const [one, another] = beside.length > 0 ? beside : all;
  if (!one || !another) return one;
  const kind = role === 'model' ? 'models' : `${role} files`;
  throw new Problem(`There are two ${kind} for ${inWords(one)}: ${one.path} and ${another.path}. Keep only one.`);
}

/** Gives each of a direction's files its part, and then has `obtain` make it readable. */
async function assemble(
  model: NamedFile,
  files: readonly NamedFile[],
  obtain: (file: NamedFile) => Promise<string>,
): Promise<MarianFiles> {
  const isSplit = files.some(({ role }) => role === 'srcvocab' || role === 'trgvocab');
  function vocabulary(side: string): NamedFile {
    const file = theOnly(side, files, model) ?? theOnly('vocab', files, model);
    if (file) return file;
    const name = (role: string) => `${role}.${model.from}${model.to}.spm`;
    const wanted = isSplit ? name(side) : `${name('vocab')}, or ${name('srcvocab')} and ${name('trgvocab')},`;
    throw new Problem(`${basename(model.path)} lacks a vocabulary. Put ${wanted} in ${model.folder}.`);
  }
  const [source, target, shortlist] = [vocabulary('srcvocab'), vocabulary('trgvocab'), theOnly('lex', files, model)];
  return {
    model: await obtain(model),
    sourceVocabulary: await obtain(source),
    targetVocabulary: await obtain(target),
    ...(shortlist && { shortlist: await obtain(shortlist) }),
  };
}

/** Mozilla's model for a direction, fetched on first use. */
export async function fetchMarian(pair: Pair): Promise<MarianFiles> {
  const files = CATALOGUE.filter(isFor(pair));
  const model = theOnly('model', files);
  if (!model) throw new Problem(`Mozilla publishes no model for ${inWords(pair)}.`);
  return assemble(model, files, fetchPublished);
}

/** The directions that a folder has a model for, whole or not. */
export function marianPairsIn(folder: string): Pair[] {
  return filesUnder(folder)
    .filter(({ role }) => role === 'model')
    .filter((model, index, models) => models.findIndex(isFor(model)) === index)
    .map(({ from, to }) => ({ from, to }));
}

/** A direction's model in a folder of the operator's. Its files need not be the published ones. */
export async function marianIn(folder: string, pair: Pair): Promise<MarianFiles> {
  const files = filesUnder(folder).filter(isFor(pair));
  const model = theOnly('model', files);
  if (model) return assemble(model, files, readyToRead);
  throw new Problem(
    `${folder} has no model for ${inWords(pair)}. Add model.${pair.from}${pair.to}.intgemm.alphas.bin and its vocabulary.`,
  );
}
