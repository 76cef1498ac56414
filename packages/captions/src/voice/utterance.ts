import { joinAudio } from './audio.ts';
import { type Step, STEP_MS } from './detector.ts';

/** How much of the pause after the speech the recogniser hears. */
const TAIL_STEPS = 3;
/** How far back a forced cut looks for the quietest moment. */
const CUT_SEARCH_STEPS = Math.round(3000 / STEP_MS);

/** 25 dB under the speech's mean. Ending the corpus's sentences there changed their errors by less than the noise. */
const HUSH_ENERGY = 10 ** -2.5;
/** The detector lags the voice by less than this, so a longer hush that it calls speech is soft speech. */
const MAX_HUSH_STEPS = 6;

export interface Clip {
  pcm: Float32Array;
  speechMs: number;
  /** The mean probability of the steps that were speech. */
  voice: number;
}

const energy = ({ pcm }: Step) => pcm.reduce((sum, sample) => sum + sample * sample, 0);

/** One stretch of speech, from a little before its start up to now. */
export class Utterance {
  #speechEnergy = 0;
  #speechSteps = 0;
  #hushedSteps = 0;

  constructor(private readonly steps: Step[]) {}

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

  get lengthMs(): number {
    return this.steps.length * STEP_MS;
  }

  /** How long it has been silent. */
  get pauseMs(): number {
    return (this.steps.length - this.#speechEnd) * STEP_MS;
  }

  get #speechEnd(): number {
    return this.steps.findLastIndex((step) => step.isSpeech) + 1;
  }

  clip(): Clip {
    const speech = this.steps.filter((step) => step.isSpeech);
    return {
      pcm: joinAudio(this.steps.slice(0, this.#speechEnd + TAIL_STEPS).map((step) => step.pcm)),
      speechMs: speech.length * STEP_MS,
      voice: speech.reduce((sum, step) => sum + step.voice, 0) / speech.length,
    };
  }

  /** Ends it at its quietest recent moment, which is likely between two words, and gives the rest. */
  cut(): Utterance {
    const energies = this.steps.slice(-CUT_SEARCH_STEPS).map(energy);
    // Two steps together, as one alone may be the closure of a "t" or "p".
    const pairs = energies.slice(1).map((value, i) => value + (energies[i] ?? 0));
    const quietest = pairs.indexOf(Math.min(...pairs));
    return new Utterance(this.steps.splice(this.steps.length - pairs.length + quietest));
  }
}
