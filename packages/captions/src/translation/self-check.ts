import { LANGUAGES } from '@mvm/protocol';
import type { TranslationRequest, Translator } from './translator.ts';

/** Model-written sentences, each with the words that any fair translation holds one of. */
export const KNOWN_SENTENCES: (TranslationRequest & { holds: RegExp })[] = [
  { from: 'en', to: 'ja', text: 'I drink water every day.', holds: /(水|みず).*(飲|の[みむん]|摂|と[りるっ])/ },
  { from: 'ja', to: 'en', text: '私は猫が好きです。', holds: /\b(cats?|felines?)\b/i },
  { from: 'en', to: 'zh', text: 'The weather is good today.', holds: /天[气氣]|晴/ },
  { from: 'zh', to: 'en', text: '我的朋友是医生。', holds: /\b(doctor|physician|medic)/i },
  { from: 'ja', to: 'zh', text: 'これは私の本です。', holds: /[书書]/ },
  { from: 'zh', to: 'ja', text: '我明天去学校。', holds: /(学校|がっこう|登校).*[\u3040-\u309f]/ },
];

/** One odd wording is forgiven. Each language is a target twice, so one that is never written still fails. */
const MISSES_FORGIVEN = 1;

/** The model ran, and gave wrong answers. It would give the same again. */
export class Mistranslation extends Error {}

/** Throws, with an example, if this is no translator. It also warms the model up for the commonest pairs. */
export async function selfCheck(translator: Translator): Promise<void> {
  let misses = 0;
  for (const { holds, ...request } of KNOWN_SENTENCES) {
    const answer = await translator.translate(request);
    if (holds.test(answer ?? '') || ++misses <= MISSES_FORGIVEN) continue;
    const result = answer ? JSON.stringify(answer) : 'nothing usable';
    throw new Mistranslation(`for "${request.text}" in ${LANGUAGES[request.to].englishName} it gave ${result}`);
  }
}
