import { basename } from 'node:path';
import { readGgufFileInfo } from 'node-llama-cpp';
import { serveParent } from '../../child/serve-parent.ts';
import { BASE, INSTRUCTED, knownRow } from '../rows.ts';
import { Decoder } from './decoder.ts';
import { openLlama } from './llama.ts';
import type { ModelApi, ModelSetup } from './local-engine.ts';
import { Prompter } from './prompter.ts';

serveParent(async ({ path, threads }: ModelSetup): Promise<ModelApi> => {
  const fileName = basename(path).replace(/\.gguf$/i, '');
  const { metadata } = await readGgufFileInfo(path, {
    sourceType: 'filesystem',
    readTensorInfo: false,
    logWarnings: false,
  });
  const row = knownRow(fileName, metadata.general.name ?? '') ?? (metadata.tokenizer.chat_template ? INSTRUCTED : BASE);
  const llama = await openLlama(threads);
  const model = await llama.loadModel({
    modelPath: path,
    metadataOverrides: row.endToken ? { tokenizer: { ggml: { eos_token_id: row.endToken } } } : undefined,
  });
  const decoder = await Decoder.open(model, new Prompter(model, row), threads);
  let turn: Promise<unknown> = Promise.resolve();

  return {
    describe: () => ({ name: fileName, usesCores: model.gpuLayers < model.fileInsights.totalLayers, hubs: row.hubs }),
    answer(job, signal) {
      const answer = turn.then(() => decoder.answer(job, signal));
      turn = answer.catch(() => undefined);
      return answer;
    },
  };
});
