import { LANGUAGES } from '@mvm/protocol';
import { toSimplified } from '../chinese-script.ts';
import type { Clip } from '../voice/utterance.ts';
import type { Heard } from './whisper.ts';

/** Shorter than any word: a click. */
const MIN_SPEECH_MS = 96;
/** Noise that passes the detector does so narrowly. */
const MIN_VOICE = 0.75;
/** Whisper's own thresholds, which it too applies only together. */
const MAX_NO_SPEECH = 0.6;
const MIN_LOG_PROBABILITY = -1;
/** Neither doubt alone means noise, since real words reach each. A sneeze reaches both. */
const DOUBTFUL_VOICE = 0.8;
const DOUBTFUL_LOG_PROBABILITY = -0.6;
/** Half as fast again as fast English. A click is too short to have held "Thank you". */
const MIN_MS_PER_LETTER = 35;

/** A phrase four times or more in a row. Digits are left alone, because 1,000,000,000,000 is a number. */
const LOOP = /(\D{2,40}?)\1{3,}/gu;
/** Whisper's note on a sound: "(applause)", "♪ music ♪". */
const SOUND_NOTE = /^[([（【*♪].*[)\]）】*♪]$/u;
const WORDS = /[\p{L}\p{N}]/u;
/** Names, "OK" and numbers are written this way in every language. */
const UNIVERSAL = /[A-Za-z0-9]/;

/** Whether a clip is worth recognising at all. */
export const soundsLikeSpeech = (clip: Clip): boolean => clip.speechMs >= MIN_SPEECH_MS && clip.voice >= MIN_VOICE;

/** Whether the sound could have been these words, where the detector or Whisper doubts that it was speech. */
export function fitsClip(heard: Heard, clip: Pick<Clip, 'speechMs' | 'voice'>): boolean {
  if (clip.voice < DOUBTFUL_VOICE && heard.meanLogProbability < DOUBTFUL_LOG_PROBABILITY) return false;
  const letters = heard.text.match(/\p{L}/gu)?.length ?? 0;
  return heard.noSpeechProbability <= MAX_NO_SPEECH || clip.speechMs >= letters * MIN_MS_PER_LETTER;
}

/** The text to show for what Whisper heard, or undefined if it made it up. */
export function trustedText(heard: Heard): string | undefined {
  if (heard.noSpeechProbability > MAX_NO_SPEECH && heard.meanLogProbability < MIN_LOG_PROBABILITY) return undefined;

  const text = heard.runaway ? beforeLoop(heard.text) : heard.text;
  if (!WORDS.test(text) || SOUND_NOTE.test(text)) return undefined;
  if (heard.match && !LANGUAGES[heard.match].script.test(text) && !UNIVERSAL.test(text)) return undefined;
  // Whisper mixes the two Chinese scripts, even within a line.
  return heard.spoken === 'zh' ? toSimplified(text) : text;
}

/** Only for text that ran to the cap: "no, no, no, no" may well have been said. Without a loop, none of it is trusted. */
function beforeLoop(text: string): string {
  return text.slice(0, [...text.matchAll(LOOP)].at(-1)?.index ?? 0).replace(/\s+\S?$/u, '');
}
