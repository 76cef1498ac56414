import { serveParent } from '../../child/serve-parent.ts';
import { oneAtATime } from '../one-at-a-time.ts';
import type { MarianApi } from './marian-engine.ts';
import { Marian, type MarianFiles } from './marian.ts';

serveParent(async (files: MarianFiles): Promise<MarianApi> => {
  const marian = await Marian.load(files);
  return { answer: oneAtATime((job, signal) => marian.answer(job, signal)) };
});
