import { Engine, type ModelSettings } from './engine.ts';
import { messageOf } from './problem.ts';

export interface ModelCheck {
  name: string;
  ok: boolean;
  detail: string;
}

/** Loads the models as a server would, the translator's self-check included, and says how each fared. */
export async function checkModels(settings: ModelSettings): Promise<ModelCheck[]> {
  try {
    const engine = await Engine.start(settings);
    await engine.close();
    const { recognizerName, translatorName, translatorProblem } = engine;
    const translator = translatorName
      ? `${translatorName} passed its self-check`
      : 'none, so only English is translated into';
    return [
      { name: 'Recogniser', ok: true, detail: recognizerName },
      { name: 'Translator', ok: !translatorProblem, detail: translatorProblem ?? translator },
    ];
  } catch (error) {
    return [{ name: 'Recogniser', ok: false, detail: messageOf(error) }];
  }
}
