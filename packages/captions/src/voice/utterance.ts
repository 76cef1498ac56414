import { joinAudio } from './audio.ts';
import { type Step, STEP_MS } from './detector.ts';

/** How much of the pause after the speech the recogniser hears. */
const TAIL_STEPS = 3;
/** How far back a forced cut looks for the quietest moment. */
const CUT_SEARCH_STEPS = Math.round(3000 / STEP_MS);

export interface Clip {
  pcm: Float32Array;
  speechMs: number;
  /** The mean probability of the steps that were speech. */
  voice: number;
}

const energy = ({ pcm }: Step) => pcm.reduce((sum, sample) => sum + sample * sample, 0);

/** One stretch of speech, from a little before its start up to now. */
export class Utterance {
  constructor(private readonly steps: Step[]) {}

  add(step: Step): void {
    this.steps.push(step);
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
