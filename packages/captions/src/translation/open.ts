import { hubFile } from '../downloads/hub-file.ts';
import { messageOf, Problem } from '../problem.ts';
import type { Engine } from './engine.ts';
import { RoutedTranslator } from './routed-translator.ts';
import { hasGpu, openLocalEngine } from './local/local-engine.ts';
import { CPU_DEFAULT, GPU_DEFAULT } from './rows.ts';
import { selfCheck } from './self-check.ts';
import { openServerEngine } from './server-engine.ts';
import { readSource, REMEDY, type Source } from './source.ts';
import type { Translator } from './translator.ts';

async function modelPath(source: Exclude<Source, { type: 'server' }>): Promise<string> {
  if (source.type === 'file') return source.path;
  const row = source.type === 'hub' ? source.row : (await hasGpu()) ? GPU_DEFAULT : CPU_DEFAULT;
  return hubFile(row.repo, row.file).catch((error: unknown) => {
    throw new Problem(
      `Can't get the translator ${row.name}: ${messageOf(error)} Or set MVM_TRANSLATOR to a .gguf file or an OpenAI-compatible address.`,
    );
  });
}

const inOneLine = (error: unknown) => messageOf(error).replace(/\s+/g, ' ').trim();

async function openEngine(source: Source, threads: number): Promise<Engine> {
  if (source.type === 'server') return openServerEngine(source.address);
  const path = await modelPath(source);
  return openLocalEngine({ path, threads }).catch((error: unknown) => {
    throw new Problem(`Can't load the translator ${path} (${inOneLine(error)}). ${REMEDY}`);
  });
}

/** Downloads what `openTranslator` will need, and loads nothing. */
export async function prepareTranslator(setting?: string): Promise<void> {
  const source = readSource(setting);
  if (source.type !== 'server') await modelPath(source);
}

/** `source` is MVM_TRANSLATOR. Throws a `Problem` if the model is missing, can't load or fails the self-check. */
export async function openTranslator({ source, threads }: { source?: string; threads: number }): Promise<Translator> {
  const engine = await openEngine(readSource(source), threads);
  const translator = new RoutedTranslator(engine);
  try {
    await selfCheck(engine);
    return translator;
  } catch (error) {
    await translator.close();
    if (error instanceof Problem) throw error;
    throw new Problem(`The translator ${translator.name} failed its self-check (${inOneLine(error)}). ${REMEDY}`, {
      cause: error,
    });
  }
}
