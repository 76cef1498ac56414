import { hubFile, isOnDisk } from '../downloads/hub-file.ts';
import { messageOf, Problem } from '../problem.ts';
import type { Engine } from './engine.ts';
import { hasCardFor } from './local/gpu.ts';
import { openLocalEngine } from './local/local-engine.ts';
import { fetchMarian, marianIn, marianPairsIn } from './marian/files.ts';
import { openMarianEngine } from './marian/marian-engine.ts';
import { PairRouter } from './pair-router.ts';
import { RoutedTranslator } from './routed-translator.ts';
import { CPU_DEFAULT, GPU_DEFAULT, type HubRow } from './rows.ts';
import { selfCheck, USUAL_PAIRS } from './self-check.ts';
import { openServerEngine } from './server-engine.ts';
import { MARIAN_NAME, readSource, REMEDY, type Source } from './source.ts';
import { holdsPair, type Pair, type Translator } from './translator.ts';

const inOneLine = (error: unknown) => messageOf(error).replace(/\s+/g, ' ').trim();

const cannotLoad = (path: string) => (error: unknown) => {
  throw new Problem(`Can't load the translator ${path} (${inOneLine(error)}).`);
};

const cannotGet = (name: string) => (error: unknown) => {
  throw new Problem(`Can't get the translator ${name}: ${messageOf(error)}`);
};

const fetchRow = (row: HubRow) => hubFile(row.repo, row.file, row.pin).catch(cannotGet(row.name));

async function checked(engine: Engine, pair?: Pair): Promise<Engine> {
  try {
    await selfCheck(engine, pair);
    return engine;
  } catch (error) {
    await engine.close();
    if (error instanceof Problem) throw error;
    throw new Problem(`The translator ${engine.name} failed its self-check (${inOneLine(error)}).`, { cause: error });
  }
}

const openFile = async (path: string, threads: number) =>
  checked(await openLocalEngine({ path, threads }).catch(cannotLoad(path)));

async function openDirection(pair: Pair, folder?: string): Promise<Engine> {
  const name = folder ? `Marian models in ${folder}` : MARIAN_NAME;
  const files = await (folder ? marianIn(folder, pair) : fetchMarian(pair)).catch(cannotGet(name));
  return checked(await openMarianEngine(name, pair, files).catch(cannotLoad(files.model)), pair);
}

/** The usual directions to and from English. Of a folder, those that it holds, or else its first. */
function firstDirections(folder?: string): Pair[] {
  const usual = USUAL_PAIRS.filter(({ from, to }) => from === 'en' || to === 'en');
  if (!folder) return usual;
  const held = marianPairsIn(folder);
  const usualHeld = held.filter((pair) => holdsPair(usual, pair));
  return usualHeld.length > 0 ? usualHeld : held.slice(0, 1);
}

async function openMarian(folder: string | undefined, threads: number): Promise<Engine> {
  const router = new PairRouter({
    direction: (pair) => openDirection(pair, folder),
    reserve: async () => openFile(await fetchRow(CPU_DEFAULT), threads),
    isReserveAtHand: isOnDisk(CPU_DEFAULT.repo, CPU_DEFAULT.file),
    // The reserve declares every language that Mozilla has, and takes the directions that Mozilla lacks.
    languages: CPU_DEFAULT.languages,
  });
  const first = firstDirections(folder);
  await Promise.all(first.map((pair) => router.prepare(pair)));
  if (!first.every((pair) => router.lacks(pair))) return router;
  const problem = new Problem(router.problem());
  await router.close();
  throw problem;
}

async function chosenSource(setting?: string): Promise<Exclude<Source, { type: 'default' }>> {
  const source = readSource(setting);
  if (source.type !== 'default') return source;
  return (await hasCardFor(GPU_DEFAULT)) ? { type: 'hub', row: GPU_DEFAULT } : { type: 'marian' };
}

function withRemedy(error: unknown): never {
  if (!(error instanceof Problem)) throw error;
  throw new Problem(`${error.message} ${REMEDY}`, { cause: error.cause });
}

/** Downloads what `openTranslator` will need, and loads nothing. */
export async function prepareTranslator(setting?: string): Promise<void> {
  const source = await chosenSource(setting);
  if (source.type === 'hub') await fetchRow(source.row).catch(withRemedy);
  if (source.type !== 'marian' || source.folder) return;
  await Promise.all(firstDirections().map(fetchMarian))
    .catch(() => fetchRow(CPU_DEFAULT))
    .catch(withRemedy);
}

async function openEngine(setting: string | undefined, threads: number): Promise<Engine> {
  const source = await chosenSource(setting);
  if (source.type === 'server') return checked(await openServerEngine(source.address)).catch(withRemedy);
  if (source.type === 'marian') return openMarian(source.folder, threads).catch(withRemedy);
  const path = source.type === 'file' ? source.path : await fetchRow(source.row).catch(withRemedy);
  return openFile(path, threads).catch(withRemedy);
}

/** `source` is MVM_TRANSLATOR. Throws a `Problem` if no model can be had, loaded and checked. */
export const openTranslator = async ({ source, threads }: { source?: string; threads: number }): Promise<Translator> =>
  new RoutedTranslator(await openEngine(source, threads));
