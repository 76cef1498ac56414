import { serveParent } from '../../child/serve-parent.ts';
import { oneAtATime } from '../one-at-a-time.ts';
import { Decoder } from './decoder.ts';
import { openLlama } from './llama.ts';
import { loadModel } from './load-model.ts';
import type { ModelApi, ModelSetup } from './local-engine.ts';
import { Prompter } from './prompter.ts';

serveParent(async ({ path, threads }: ModelSetup): Promise<ModelApi> => {
  const { name, model, row } = await loadModel(await openLlama(threads), path);
  const decoder = await Decoder.open(model, new Prompter(model, row), threads);

  return {
    describe: () => ({
      name,
      load: model.gpuLayers < model.fileInsights.totalLayers ? 'heavy' : 'none',
      hubs: row.hubs,
      languages: row.languages,
    }),
    answer: oneAtATime((job, signal) => decoder.answer(job, signal)),
  };
});
