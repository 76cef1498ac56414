import { Engine, type ModelSettings } from '../engine.ts';
import { messageOf } from '../problem.ts';
import { measureCaptionDelay } from './caption-delay.ts';

export interface Finding {
  name: string;
  ok: boolean;
  /** After a failure, it names the remedy. */
  detail: string;
}

/** Captions that come later than this no longer keep up with a conversation. */
const DELAY_LIMIT_MS = 3000;

export function judgeDelay(ms: number, isTranslated: boolean): Finding {
  const name = 'Caption delay';
  if (ms === Infinity) {
    return { name, ok: false, detail: 'A clear sentence gave no caption. Unset MVM_RECOGNIZER, or free some memory.' };
  }
  const figure = `${Math.round(ms)} ms from the end of speech to its ${isTranslated ? 'translated ' : ''}line`;
  if (ms <= DELAY_LIMIT_MS) return { name, ok: true, detail: figure };
  const remedy = 'Stop other work, add cores, or set MVM_RECOGNIZER=base, which is faster and less exact.';
  return { name, ok: false, detail: `${figure} is too slow. ${remedy}` };
}

/** Loads the models as a server would, the translator's self-check included, and then times them. */
export async function* checkModels(settings: ModelSettings): AsyncGenerator<Finding> {
  let engine;
  try {
    engine = await Engine.start(settings);
  } catch (error) {
    yield { name: 'Recogniser', ok: false, detail: messageOf(error) };
    return;
  }
  try {
    const { recognizerName, liveProblem, translatorName, translatorProblem } = engine;
    const translator = translatorName
      ? `${translatorName} passed its self-check`
      : 'none, so only English is translated into';
    yield { name: 'Recogniser', ok: !liveProblem, detail: liveProblem ?? recognizerName };
    yield { name: 'Translator', ok: !translatorProblem, detail: translatorProblem ?? translator };
    if (!liveProblem) yield judgeDelay(await measureCaptionDelay(engine), Boolean(translatorName));
  } finally {
    await engine.close();
  }
}
