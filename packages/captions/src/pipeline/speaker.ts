import type { Room, Seat } from '../room/room.ts';
import { millisecondsOf } from '../voice/audio.ts';
import { STEP_MS, type VoiceDetector } from '../voice/detector.ts';
import { Backlog, BREAK } from './backlog.ts';
import type { Conversation } from './conversation.ts';
import { type Arrival, Dictation, type Pace } from './dictation.ts';
import type { Models } from './models.ts';
import { Scribe } from './scribe.ts';
import { Turns } from './turns.ts';

/** One microphone: its sound passes the voice detector and the room, and waits its turn to become lines. */
export class Speaker {
  readonly #detect: VoiceDetector;
  readonly #seat: Seat;
  readonly #backlog: Backlog;
  readonly #scribe: Scribe;
  readonly #dictation: Dictation;
  #working?: Promise<void>;
  /** When the step that is being taken arrived. */
  #arrivedAt?: number;
  /** The audio that has queued up because even listening takes longer than it lasts. */
  #unheardMs = 0;

  constructor(
    models: Models,
    room: Pick<Room, 'join'>,
    conversation: Conversation,
    private readonly pace: Pace,
  ) {
    const standing = () => (conversation.isPresenter?.() ? 'presenter' : this.#seat.isFar ? 'far' : 'near');
    this.#detect = models.newVoiceDetector();
    this.#seat = room.join((step, offsetMs) => this.#enqueue({ step, offsetMs, at: performance.now() }));
    this.#backlog = new Backlog((gap) => conversation.onGap?.(gap));
    const turns = new Turns(models, conversation, { standing });
    this.#scribe = new Scribe(turns, conversation, pace === 'live');
    this.#dictation = new Dictation(this.#scribe, turns, conversation, pace);
  }

  /** How long ago the oldest speech that still waits for the models ended. */
  get backlogMs(): number {
    const endedAt = this.#scribe.awaitedSince ?? this.#arrivedAt;
    return this.#unheardMs + (endedAt === undefined ? 0 : performance.now() - endedAt);
  }

  /** Where in the meeting the oldest speech began that is not yet in a final line or a gap. */
  get unwrittenFromMs(): number | undefined {
    return this.#dictation.openFromMs ?? this.#backlog.fromMs;
  }

  /** Takes the next 16 kHz samples, which begin `offsetMs` into the meeting. Calls must not overlap. */
  async hear(pcm: Float32Array, offsetMs: number): Promise<void> {
    const startMs = performance.now();
    let count = 0;
    for await (const step of this.#detect(pcm)) {
      this.#seat.hear(step, offsetMs + count++ * STEP_MS);
      if (this.pace === 'recorded') await this.#untilIdle();
    }
    this.#unheardMs = Math.max(0, this.#unheardMs + performance.now() - startMs - millisecondsOf(pcm.length));
  }

  /** Ends the open line, as when the audio stops. Resolves once every line is final and translated. */
  async flush(): Promise<void> {
    this.#unheardMs = 0;
    this.#seat.flush();
    this.#enqueue(BREAK);
    await this.#untilIdle();
  }

  /** Leaves the room, once no more sound will come. */
  leave(): void {
    this.#seat.leave();
  }

  #enqueue(next: Arrival | typeof BREAK): void {
    this.#backlog.push(next);
    this.#working ??= this.#work();
  }

  async #work(): Promise<void> {
    for (let next; (next = this.#backlog.shift());) {
      this.#arrivedAt = next === BREAK ? (this.#arrivedAt ?? performance.now()) : next.at;
      await (next === BREAK ? this.#dictation.close() : this.#dictation.take(next));
    }
    this.#working = this.#arrivedAt = undefined;
  }

  async #untilIdle(): Promise<void> {
    await this.#working;
    await this.#scribe.untilTranslated();
  }
}
