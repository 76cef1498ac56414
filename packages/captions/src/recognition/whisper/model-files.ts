import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, readFile, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { cachePath } from '../../downloads/cache-path.ts';
import { cached } from '../../downloads/cached.ts';
import { hubFile, type Pin } from '../../downloads/hub-file.ts';
import { messageOf, Problem } from '../../problem.ts';
import { buildDecoder } from './graphs/decoder.ts';
import { buildEncoderStage, ENCODER_STAGES } from './graphs/encoder.ts';
import { WhisperGraph } from './graphs/layers.ts';
import { readSafetensors } from './graphs/weights.ts';

const DEFAULT_MODEL = 'openai/whisper-small';
const pin = (size: number, sha256: string): Pin => ({
  size,
  sha256,
  revision: '973afd24965f72e36ca33b3055d56a652f456b4d',
});
const DEFAULT_PINS: Partial<Record<string, Pin>> = {
  'config.json': pin(1967, 'e6a2b489da1b5aed65a8eb8d1e7466fa867ad5643a8bc138ba708bd56b2875c4'),
  'generation_config.json': pin(3868, '71565b8ef50d0bf7a1193ed4bbed195b94e70c18894d81bba2f1233dcec3ab53'),
  'tokenizer.json': pin(2_480_466, '27fc476bfe7f17299480be2273fc0608e4d5a99aba2ab5dec5374b4482d1a566'),
  'model.safetensors': pin(966_995_080, '1d7734884874f1a1513ed9aa760a4f8e97aaa02fd6d93a3a85d27b2ae9ca596b'),
};
/** Raise it with any change under `graphs/`, so that cached graphs are built again. */
const GRAPHS_VERSION = 2;
const REMEDY = `Set MVM_RECOGNIZER to a multilingual Whisper model's name or folder, or unset it to use ${DEFAULT_MODEL}.`;

const whisperConfig = z.object({
  model_type: z.literal('whisper'),
  d_model: z.int(),
  num_mel_bins: z.int(),
  encoder_attention_heads: z.int(),
  encoder_layers: z.int().min(ENCODER_STAGES),
  decoder_layers: z.int(),
});
const generationConfig = z.object({
  suppress_tokens: z.array(z.int()),
  begin_suppress_tokens: z.array(z.int()),
  lang_to_id: z.record(z.string(), z.int()),
  /** The layer and number of each head whose attention follows the speech in time. */
  alignment_heads: z.array(z.tuple([z.int(), z.int()])).optional(),
});
export type WhisperConfig = z.infer<typeof whisperConfig>;

/** A Whisper model on disk, ready to load. */
export interface WhisperModel {
  name: string;
  config: WhisperConfig;
  generation: z.infer<typeof generationConfig>;
  paths: { tokenizer: string; encoderStages: string[]; decoder: string };
}

interface Source {
  name: string;
  /** Differs whenever the weights may. */
  identity: string;
  file(name: string): Promise<string>;
}

export const unusableRecognizer = (name: string, cause: string): Problem =>
  new Problem(`The recogniser ${name} can't be used: ${cause}. ${REMEDY}`);

async function findSource(setting: string): Promise<Source> {
  if (existsSync(setting)) {
    const folder = resolve(setting);
    const file = (name: string) =>
      existsSync(join(folder, name))
        ? Promise.resolve(join(folder, name))
        : Promise.reject(unusableRecognizer(folder, `it is not a folder that holds ${name}`));
    const { size, mtimeMs } = await stat(await file('model.safetensors'));
    return { name: folder, identity: `${folder} ${size} ${mtimeMs}`, file };
  }
  const size = /^(?:openai\/)?(?:whisper-)?((?:tiny|base|small|medium|large)[\w.-]*)$/i.exec(setting)?.[1];
  const name = size ? `openai/whisper-${size.toLowerCase()}` : setting;
  if (!/^\w[\w.-]*\/\w[\w.-]*$/.test(name)) throw unusableRecognizer(setting, 'there is no such folder');
  const pins = name === DEFAULT_MODEL ? DEFAULT_PINS : {};
  return { name, identity: name, file: (file) => hubFile(name, file, pins[file]) };
}

async function readJson<Schema extends z.ZodType>(source: Source, file: string, schema: Schema) {
  const parsed = schema.safeParse(JSON.parse(await readFile(await source.file(file), 'utf8')));
  if (!parsed.success) throw unusableRecognizer(source.name, `its ${file} is not a multilingual Whisper model's`);
  return parsed.data;
}

/** No ready-made export takes the sparse window's bias, so the graphs are built from the weights, once. */
function cachedGraph(source: Source, config: WhisperConfig, name: string, build: (graph: WhisperGraph) => void) {
  const key = createHash('sha256').update(`${GRAPHS_VERSION} ${source.identity}`).digest('hex').slice(0, 16);
  return cached(cachePath('graphs', key, `${name}.onnx`), async (path) => {
    const weights = await open(await source.file('model.safetensors'));
    try {
      console.error(`Building the recogniser's ${name}`);
      const graph = new WhisperGraph(config, readSafetensors(weights.fd));
      build(graph);
      await writeFile(path, graph.encode());
    } finally {
      await weights.close();
    }
  });
}

/** Downloads and builds whatever is not cached yet. `setting` is a size, a hub name or a folder. */
export async function prepareRecognizer(setting = DEFAULT_MODEL): Promise<WhisperModel> {
  const source = await findSource(setting);
  try {
    const config = await readJson(source, 'config.json', whisperConfig);
    const generation = await readJson(source, 'generation_config.json', generationConfig);
    const tokenizer = await source.file('tokenizer.json');
    const encoderStages = [];
    for (let stage = 0; stage < ENCODER_STAGES; stage++) {
      const build = (graph: WhisperGraph) => buildEncoderStage(graph, stage);
      encoderStages.push(await cachedGraph(source, config, `encoder-${stage + 1}`, build));
    }
    const decoder = await cachedGraph(source, config, 'decoder', (graph) =>
      buildDecoder(graph, generation.alignment_heads),
    );
    return { name: source.name, config, generation, paths: { tokenizer, encoderStages, decoder } };
  } catch (error) {
    throw error instanceof Problem ? error : unusableRecognizer(source.name, messageOf(error));
  }
}
