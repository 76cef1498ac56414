import { joinAudio, millisecondsOf } from './audio.ts';
import { type Step, STEP_MS } from './detector.ts';

/** How much of the pause after the speech the recogniser hears. */
const TAIL_STEPS = 3;

/** 25 dB under the speech's mean. Ending the corpus's sentences there changed their errors by less than the noise. */
const HUSH_ENERGY = 10 ** -2.5;
/** The detector lags the voice by less than this, so a longer hush that it calls speech is soft speech. */
const MAX_HUSH_STEPS = 6;

/** Shorter than any word: a click. */
const MIN_SPEECH_MS = 96;
/** Noise that passes the detector does so narrowly. */
const MIN_VOICE = 0.75;
/** Music has reached 0.84. */
const PLAIN = { speechMs: 2000, voice: 0.9 };

export interface Clip {
  pcm: Float32Array;
  speechMs: number;
  /** The mean probability of the steps that were speech. */
  voice: number;
}

/** Sound that is known to be speech. */
export const clipOf = (pcm: Float32Array): Clip => ({ pcm, speechMs: millisecondsOf(pcm.length), voice: 1 });

/** Whether a clip is worth recognising at all. */
export const soundsLikeSpeech = (clip: Clip): boolean => clip.speechMs >= MIN_SPEECH_MS && clip.voice >= MIN_VOICE;

/** Whether it can't be passed off as noise if no words are found in it. */
export const isPlainlySpeech = (clip: Clip): boolean => clip.speechMs >= PLAIN.speechMs && clip.voice >= PLAIN.voice;

const energy = ({ pcm }: Step) => pcm.reduce((sum, sample) => sum + sample * sample, 0);

/** One stretch of speech, from a little before its start up to now. Times are the meeting's. */
export class Utterance {
  #speechEnergy = 0;
  #speechSteps = 0;
  #hushedSteps = 0;

  constructor(
    private readonly steps: Step[],
    public startMs: number,
  ) {}

  add(step: Step): void {
    this.steps.push(step);
    if (!step.isSpeech) return;
    const stepEnergy = energy(step);
    this.#speechEnergy += stepEnergy;
    const isHushed = stepEnergy < (HUSH_ENERGY * this.#speechEnergy) / ++this.#speechSteps;
    this.#hushedSteps = isHushed ? this.#hushedSteps + 1 : 0;
  }

  /** Whether the sound has just died away, which shows about two steps before the detector says so. */
  get isHushed(): boolean {
    return this.#hushedSteps > 0 && this.#hushedSteps <= MAX_HUSH_STEPS;
  }

  get endMs(): number {
    return this.startMs + this.steps.length * STEP_MS;
  }

  get speechEndMs(): number {
    return this.startMs + (this.steps.findLastIndex((step) => step.isSpeech) + 1) * STEP_MS;
  }

  /** How long it has been silent. */
  get pauseMs(): number {
    return this.endMs - this.speechEndMs;
  }

  /** The sound from `fromMs` to just after the last speech, or to `toMs`. */
  clip(fromMs: number, toMs = this.speechEndMs + TAIL_STEPS * STEP_MS): Clip {
    const steps = this.#between(fromMs, toMs);
    const speech = steps.filter((step) => step.isSpeech);
    return {
      pcm: joinAudio(steps.map((step) => step.pcm)),
      speechMs: speech.length * STEP_MS,
      voice: speech.reduce((sum, step) => sum + step.voice, 0) / speech.length,
    };
  }

  /** The quietest moment in a span, which is likely between two words. */
  quietestMs(fromMs: number, toMs: number): number {
    const first = Math.min(this.#indexAt(fromMs), this.steps.length - 1);
    const energies = this.steps.slice(first, Math.max(first + 2, this.#indexAt(toMs))).map(energy);
    // Two steps together, as one alone may be the closure of a "t" or "p".
    const pairs = energies.slice(1).map((value, i) => value + (energies[i] ?? 0));
    return this.startMs + (first + 1 + pairs.indexOf(Math.min(...pairs))) * STEP_MS;
  }

  /** The start of the last pause in a span, if it has one. */
  breathMs(fromMs: number, toMs: number): number | undefined {
    const steps = this.#between(fromMs, toMs);
    const last = steps.findLastIndex((step) => !step.isSpeech);
    if (last < 0) return undefined;
    const first = steps.slice(0, last).findLastIndex((step) => step.isSpeech) + 1;
    return this.startMs + (this.#indexAt(fromMs) + first) * STEP_MS;
  }

  forgetBefore(ms: number): void {
    this.startMs += this.steps.splice(0, this.#indexAt(ms)).length * STEP_MS;
  }

  /** Puts part of an earlier utterance right before this one, as if the rest of the pause had not been. */
  after(earlier: Utterance, fromMs: number, toMs: number): Utterance {
    const steps = earlier.#between(fromMs, toMs);
    return new Utterance([...steps, ...this.steps], this.startMs - steps.length * STEP_MS);
  }

  #indexAt(ms: number): number {
    return Math.max(0, Math.round((ms - this.startMs) / STEP_MS));
  }

  #between(fromMs: number, toMs: number): Step[] {
    return this.steps.slice(this.#indexAt(fromMs), this.#indexAt(toMs));
  }
}
