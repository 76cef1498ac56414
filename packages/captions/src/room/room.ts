import type { Step } from '../voice/detector.ts';
import { Microphone } from './microphone.ts';

/** `offsetMs` is the meeting time at which the step's sound arrived. */
export type OnStep = (step: Step, offsetMs: number) => void;

/** One microphone's place in a room. */
export interface Seat {
  hear(step: Step, offsetMs: number): void;
  /** Releases the steps that are held, as when the audio stops. */
  flush(): void;
  /** Releases them too. */
  leave(): void;
  /** Whether its present speech is probably background talk: much fainter than the nearest voices lately heard. */
  readonly isFar: boolean;
}

/**
 * The microphones of one meeting. Each step comes out once, in order, and one that is only another microphone's voice
 * comes out as no speech. Steps are held only while that is in doubt.
 */
export class Room {
  readonly #microphones = new Set<Microphone>();

  get isEmpty(): boolean {
    return this.#microphones.size === 0;
  }

  join(onStep: OnStep): Seat {
    const microphone = new Microphone(this.#microphones);
    this.#microphones.add(microphone);
    const held: { step: Step; offsetMs: number; tick: number }[] = [];

    const release = (mayWait: boolean) => {
      for (let next = held[0]; next; next = held[0]) {
        const { step, offsetMs, tick } = next;
        if (mayWait && step.isSpeech && microphone.isInDoubt(tick, held.length - 1)) return;
        held.shift();
        onStep(step.isSpeech && microphone.isEcho(tick) ? { ...step, isSpeech: false, voice: 0 } : step, offsetMs);
      }
    };

    return {
      hear(step, offsetMs) {
        held.push({ step, offsetMs, tick: microphone.history.add(step, offsetMs) });
        release(true);
      },
      flush: () => release(false),
      leave: () => {
        release(false);
        this.#microphones.delete(microphone);
      },
      get isFar() {
        return microphone.isFar;
      },
    };
  }
}
