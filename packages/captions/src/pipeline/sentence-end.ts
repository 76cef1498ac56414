import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import type { Speech } from './reading.ts';

/** The pause that ends a line after a complete clause, and after one that seems to go on. */
export const SHORTEST_PAUSE_MS = 288;
const LONGEST_PAUSE_MS = 800;
/** The longer a line, the sooner it ends, so that only the last few seconds are ever decoded again. */
const LONG_LINE_MS = 7000;
const VERY_LONG_LINE_MS = 10_000;
const BREATH_MS = 128;
/** A word or two that Whisper is unsure of are often the start of a sentence, and clear once the rest is heard. */
const FRAGMENT_MS = 1500;
const SURE_LOG_PROBABILITY = -0.7;

const lastWord = (words: string) => new RegExp(`(?:^|\\s)(?:${words.replaceAll(' ', '|')})$`, 'iu');

/** Fillers, and words or particles that call for more. Whisper often puts a full stop after them all the same. */
const GOES_ON: Partial<Record<LanguageCode, RegExp>> = {
  en: lastWord('and but or because if the a an of to with my your our their um uh er'),
  ja: /(?:[がをにへとものでて]|(?<!にち|ばん)は|から|けど|けれど|たら|れば|なら|より|えー|あのー)$/u,
  zh: /(?:和|跟|因为|所以|但是|可是|如果|而且|然后|或者|就是|那个|的话|的时候|把|呃)$/u,
  ko: /(?:[은는을를이가와과에의고며면서]|지만|는데)$/u,
  es: lastWord('y pero o porque si que el la los las un una de a con en eh'),
  fr: lastWord('et mais ou que le la les un une des de du à avec dans euh'),
  de: lastWord('und aber oder weil wenn dass der die den dem eine einen von äh ähm'),
};

function isComplete(text: string, language: LanguageCode): boolean {
  if (/(?:[,，、:;-]|\.\.\.|…)$/u.test(text)) return false;
  if (/[?？!！]$/u.test(text)) return true;
  // Whisper leaves out the full stop after many whole Japanese and Chinese sentences.
  if (LANGUAGES[language].spaced && !/\p{P}$/u.test(text)) return false;
  return !GOES_ON[language]?.test(text.replace(/\p{P}+$/u, ''));
}

/** How long a pause ends the line. Half a sentence translates badly, so one that isn't known to be whole waits longer. */
export function pauseThatEnds(lengthMs: number, speech: Speech | undefined): number {
  if (lengthMs > VERY_LONG_LINE_MS) return BREATH_MS;
  if (lengthMs > LONG_LINE_MS) return SHORTEST_PAUSE_MS;
  if (!speech?.language || !isComplete(speech.text, speech.language)) return LONGEST_PAUSE_MS;
  const isDoubtful = lengthMs < FRAGMENT_MS && speech.heard.meanLogProbability < SURE_LOG_PROBABILITY;
  return isDoubtful ? LONGEST_PAUSE_MS : SHORTEST_PAUSE_MS;
}
