import type { Step } from '../voice/detector.ts';

/** `offsetMs` is the meeting time at which the step's sound arrived. */
export type OnStep = (step: Step, offsetMs: number) => void;

/** One microphone's place in a room. */
export interface Seat {
  hear: OnStep;
  /** Releases the steps that are held. */
  flush(): void;
  leave(): void;
  /** Whether its present speech is probably background talk. */
  readonly isFar: boolean;
}

/** The microphones of one meeting. Each step comes out once, in order. */
export class Room {
  readonly #seats = new Set<Seat>();

  get isEmpty(): boolean {
    return this.#seats.size === 0;
  }

  join(onStep: OnStep): Seat {
    const seat: Seat = {
      hear: onStep,
      flush: () => undefined,
      leave: () => void this.#seats.delete(seat),
      isFar: false,
    };
    this.#seats.add(seat);
    return seat;
  }
}
