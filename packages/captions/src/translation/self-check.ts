import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import type { Engine } from './engine.ts';
import { GuardedTranslator } from './guarded-translator.ts';
import { type Pair, pairsAmong } from './translator.ts';

/** The same model-written sentences in each language, with the words that any fair translation into it holds one of. */
export const KNOWN_SENTENCES: Record<LanguageCode, { text: string; holds: RegExp }[]> = {
  en: [
    { text: 'I drink water every day.', holds: /\bwater\b/i },
    { text: 'I like cats.', holds: /\b(cats?|felines?)\b/i },
    { text: 'My friend is a doctor.', holds: /\b(doctor|physician|medic)/i },
  ],
  ja: [
    { text: '私は毎日水を飲みます。', holds: /(水|みず).*(飲|の[みむん]|摂|と[りるっ])/ },
    { text: '私は猫が好きです。', holds: /(猫|ねこ|ネコ).*[\u3040-\u309f]/ },
    { text: '私の友達は医者です。', holds: /(医[者師]|ドクター)[\u3040-\u309f]/ },
  ],
  zh: [
    { text: '我每天喝水。', holds: /[喝饮].*水/ },
    { text: '我喜欢猫。', holds: /猫/ },
    { text: '我的朋友是医生。', holds: /医|大夫/ },
  ],
  ko: [
    { text: '저는 매일 물을 마십니다.', holds: /물/ },
    { text: '저는 고양이를 좋아합니다.', holds: /고양이/ },
    { text: '제 친구는 의사입니다.', holds: /의사/ },
  ],
  es: [
    { text: 'Bebo agua todos los días.', holds: /\bagua\b/i },
    { text: 'Me gustan los gatos.', holds: /\bgat(it)?[oa]/i },
    { text: 'Mi amigo es médico.', holds: /médic[oa]|doctor/i },
  ],
  fr: [
    { text: "Je bois de l'eau tous les jours.", holds: /\beau\b/i },
    { text: "J'aime les chats.", holds: /\bchat/i },
    { text: 'Mon ami est médecin.', holds: /médecin|docteur/i },
  ],
  de: [
    { text: 'Ich trinke jeden Tag Wasser.', holds: /wasser/i },
    { text: 'Ich mag Katzen.', holds: /katze/i },
    { text: 'Mein Freund ist Arzt.', holds: /[aä]rzt|doktor|mediziner/i },
  ],
};

/** The directions that a server has ready before any meeting asks for them. */
export const USUAL_PAIRS = pairsAmong(['en', 'ja', 'zh']);

const SENTENCES = [...KNOWN_SENTENCES.en.keys()];
/** One odd wording is forgiven. Each language is a target at least twice, so one that is never written still fails. */
const MISSES_FORGIVEN = 1;

/** The model ran, and gave wrong answers. It would give the same again. */
export class Mistranslation extends Error {}

/** Whether a translator's failure to open comes of its answers, so that another try is of no use. */
export const isLasting = (error: unknown): boolean => error instanceof Error && error.cause instanceof Mistranslation;

/**
 * Throws, with an example, if this is no translator. A model for one `pair` gets every sentence, and one for all pairs
 * gets a sentence in each usual direction. It also warms the model up.
 */
export async function selfCheck(engine: Engine, pair?: Pair): Promise<void> {
  const translator = new GuardedTranslator(engine);
  const pairs = pair ? SENTENCES.map(() => pair) : USUAL_PAIRS;
  let misses = 0;
  for (const [turn, { from, to }] of pairs.entries()) {
    const [said, wanted] = [from, to].map((language) => KNOWN_SENTENCES[language][turn % SENTENCES.length]);
    const text = said?.text ?? '';
    const answer = await translator.translate({ text, from, to });
    if (wanted?.holds.test(answer ?? '') || ++misses <= MISSES_FORGIVEN) continue;
    const result = answer ? JSON.stringify(answer) : 'nothing usable';
    throw new Mistranslation(`for "${text}" in ${LANGUAGES[to].englishName} it gave ${result}`);
  }
}
