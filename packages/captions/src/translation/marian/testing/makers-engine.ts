import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import protobuf from 'protobufjs/minimal.js';
import type { MarianFiles } from '../marian.ts';

/** SentencePiece's kinds of piece: the first two are the end and the unknown, and the rest are plain. */
const KINDS = [3, 2];
const PLAIN = 1;

const bytesOf = async (path?: string) => new Uint8Array(path ? await readFile(path) : []).buffer;

/** The engine gives only text, so its tokens are read through a vocabulary whose pieces are their own numbers. */
export function numberVocabulary(size: number): Uint8Array {
  const writer = protobuf.Writer.create();
  for (let token = 0; token < size; token++) {
    const piece = ['</s>', '<unk>'][token] ?? `${token},`;
    writer.uint32(0x0a).fork();
    writer.uint32(0x0a).string(piece);
    writer.uint32(0x18).uint32(KINDS[token] ?? PLAIN);
    writer.ldelim();
  }
  return writer.finish();
}

/** Translates with Bergamot, the build of Marian that Mozilla's models were made for. */
export async function byMakers(files: MarianFiles, texts: string[], config = {}): Promise<string[]> {
  // Its worker is CommonJS in a package of modules, so Node only loads a copy that says so.
  const folder = await mkdtemp(join(tmpdir(), 'bergamot-'));
  const copy = join(folder, 'node_modules', 'bergamot');
  await cp(dirname(createRequire(import.meta.url).resolve('@browsermt/bergamot-translator')), copy, {
    recursive: true,
  });
  await writeFile(join(copy, 'worker', 'package.json'), '{ "type": "commonjs" }');
  const { LatencyOptimisedTranslator, TranslatorBacking } = await import(join(copy, 'translator.js'));

  const pair = { from: 'aa', to: 'bb' };
  class FromFiles extends TranslatorBacking {
    async loadModelRegistery() {
      return [{ ...pair, files: {} }];
    }
    async loadTranslationModel() {
      return {
        model: await bytesOf(files.model),
        shortlist: await bytesOf(files.shortlist),
        vocabs: await Promise.all([...new Set([files.sourceVocabulary, files.targetVocabulary])].map(bytesOf)),
        config,
      };
    }
  }
  const translator = new LatencyOptimisedTranslator({}, new FromFiles({}));
  try {
    const answers = [];
    for (const text of texts) answers.push((await translator.translate({ ...pair, text, html: false })).target.text);
    return answers;
  } finally {
    await translator.delete();
    await rm(folder, { recursive: true });
  }
}
