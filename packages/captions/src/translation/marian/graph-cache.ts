import { createHash } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { cachePath } from '../../downloads/cache-path.ts';
import { cached } from '../../downloads/cached.ts';
import { GRAPHS, GRAPHS_VERSION } from './graphs.ts';
import { MarianGraph } from './layers.ts';
import type { ModelFile } from './model-file.ts';

/** The path of one of a model's graphs, which is built the first time. */
export async function cachedGraph(file: ModelFile, name: keyof typeof GRAPHS): Promise<string> {
  const { size, mtimeMs } = await stat(file.path);
  const identity = [GRAPHS_VERSION, resolve(file.path), size, mtimeMs].join(' ');
  const key = createHash('sha256').update(identity).digest('hex').slice(0, 16);
  return cached(cachePath('graphs', key, `${name}.onnx`), async (path) => {
    const graph = new MarianGraph(file);
    GRAPHS[name](graph);
    await writeFile(path, graph.encode());
  });
}
