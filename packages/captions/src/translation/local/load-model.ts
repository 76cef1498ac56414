import { basename } from 'node:path';
import { GgufInsights, type Llama, type LlamaModel } from 'node-llama-cpp';
import { BASE, INSTRUCTED, knownRow, type Row } from '../rows.ts';

/**
 * node-llama-cpp loads a model twice as a dry run, to fit it into a GPU's memory, and has no option against that. With
 * nothing to load them from, it checks the memory by its own arithmetic.
 */
function skipDryRuns(): void {
  Object.assign(GgufInsights.prototype, { _resolveSimulatorSource: () => Promise.resolve(null) });
}

/** Loads a GGUF file, and finds what kind of model it is. */
export async function loadModel(llama: Llama, path: string): Promise<{ name: string; model: LlamaModel; row: Row }> {
  if (!llama.supportsGpuOffloading) skipDryRuns();
  const load = (endToken?: number) =>
    llama.loadModel({
      modelPath: path,
      metadataOverrides: endToken ? { tokenizer: { ggml: { eos_token_id: endToken } } } : undefined,
    });

  // Reading the metadata first would slow every start. Only a renamed file needs it, and then loads twice.
  const name = basename(path).replace(/\.gguf$/i, '');
  const presumedEndToken = knownRow(name)?.endToken;
  const model = await load(presumedEndToken);
  const { general, tokenizer } = model.fileInfo.metadata;
  const row = knownRow(name, general.name ?? '') ?? (tokenizer.chat_template ? INSTRUCTED : BASE);
  if (row.endToken === presumedEndToken) return { name, model, row };
  await model.dispose();
  return { name, model: await load(row.endToken), row };
}
