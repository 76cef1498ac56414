import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import type { Clip } from '../../voice/utterance.ts';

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

/** What Whisper wrote, and its signs of doubt. */
export interface Heard {
  text: string;
  /** Its language, if that is one of the meeting's. */
  match?: LanguageCode;
  noSpeechProbability: number;
  meanLogProbability: number;
  /** It was stopped at the cap on tokens. */
  ranAway: boolean;
}

/** The thresholds here are for text written without a prompt, which would make Whisper surer of its inventions. */
export const doubtsSpeech = (noSpeechProbability: number, clip: Clip): boolean =>
  noSpeechProbability > MAX_NO_SPEECH || clip.voice < DOUBTFUL_VOICE;

/** Whether the sound could have been these words, where the detector or Whisper doubts that it was speech. */
export function fitsClip(heard: Heard, clip: Pick<Clip, 'speechMs' | 'voice'>): boolean {
  if (clip.voice < DOUBTFUL_VOICE && heard.meanLogProbability < DOUBTFUL_LOG_PROBABILITY) return false;
  const letters = heard.text.match(/\p{L}/gu)?.length ?? 0;
  return heard.noSpeechProbability <= MAX_NO_SPEECH || clip.speechMs >= letters * MIN_MS_PER_LETTER;
}

/** The text to show for what Whisper heard, or undefined if it made it up. */
export function trustedText(heard: Heard): string | undefined {
  if (heard.noSpeechProbability > MAX_NO_SPEECH && heard.meanLogProbability < MIN_LOG_PROBABILITY) return undefined;

  const text = heard.ranAway ? beforeLoop(heard.text) : heard.text;
  if (!WORDS.test(text) || SOUND_NOTE.test(text)) return undefined;
  if (heard.match && !LANGUAGES[heard.match].script.test(text) && !UNIVERSAL.test(text)) return undefined;
  return text;
}

/** Only for text that ran to the cap: "no, no, no, no" may well have been said. Without a loop, none of it is trusted. */
function beforeLoop(text: string): string {
  return text.slice(0, [...text.matchAll(LOOP)].at(-1)?.index ?? 0).replace(/\s+\S?$/u, '');
}
