import type { Clock } from '../platform/clock.ts';

/** Two slow round trips: a save may be on its way, already stale, when the turn begins. */
export const TURN_MS = 1500;
/** A single conflict is chance, and not worth making others wait. */
const CONFLICTS_BEFORE_QUEUING = 2;

/**
 * A save is stale if any other lands while it travels, so someone far away would always lose to a nearer typist. Those
 * who keep losing queue here, and the note is held for each in turn.
 */
export class SaveQueue {
  private readonly conflicts = new Map<string, number>();
  private readonly waiting: string[] = [];
  private turnEndsMs = 0;

  constructor(private readonly clock: Clock) {}

  maySave(participantId: string): boolean {
    if (this.waiting.length > 0 && this.clock.now() >= this.turnEndsMs) this.nextTurn();
    return (this.waiting[0] ?? participantId) === participantId;
  }

  conflicted(participantId: string): void {
    const conflicts = (this.conflicts.get(participantId) ?? 0) + 1;
    this.conflicts.set(participantId, conflicts);
    if (conflicts < CONFLICTS_BEFORE_QUEUING || this.waiting.includes(participantId)) return;
    if (this.waiting.push(participantId) === 1) this.turnEndsMs = this.clock.now() + TURN_MS;
  }

  /** Their save was tried, whether or not it was stored. */
  served(participantId: string): void {
    this.conflicts.delete(participantId);
    if (this.waiting[0] === participantId) this.nextTurn();
  }

  private nextTurn(): void {
    this.waiting.shift();
    this.turnEndsMs = this.clock.now() + TURN_MS;
  }
}
