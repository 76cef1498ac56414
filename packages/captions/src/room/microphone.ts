import { compare, type Echo, exceedsEcho, MAX_LAG_TICKS, MIN_COMPARED_TICKS } from './echo.ts';
import { History, ticksIn } from './history.ts';
import { UsualLevel } from './usual-level.ts';

/** The longest that a step waits: for a copy that comes late, and then for enough of it to compare. */
const MAX_HOLD_TICKS = MAX_LAG_TICKS + MIN_COMPARED_TICKS + 2;
/** A few syllables: the span over which voices and their levels are compared. */
const PHRASE_TICKS = ticksIn(900);
const SENTENCE_TICKS = ticksIn(3000);
const PAUSE_TICKS = ticksIn(250);
const COMPARE_EVERY_TICKS = ticksIn(256);
/** Only the loudest voices are compared with, so that the cost grows with the microphones and not with their square. */
const MAX_RIVALS = 3;
/** How far around a sound of the person's own their softer sounds reach. */
const WORD_START_TICKS = ticksIn(130);
const WORD_END_TICKS = ticksIn(260);

/** Levels this close are a tie, which goes to the copy that came first. */
const TIE_DB = 2;
/** A voice moves to another microphone only if that is clearly louder, or ties would split its sentences. */
const CLEARLY_DB = 5;
/** An echo that seems to grow faster than this from one comparison to the next has the person's own voice over it. */
const MAX_GAIN_RISE_DB = 0.5;
/** Background talk is at least this much under the nearest voice. */
const FAR_DB = 10;

/** Decides, for one of a room's microphones, which of its speech is only another's voice. */
export class Microphone {
  readonly history = new History();
  readonly #ownLevel = new UsualLevel();
  readonly #echoLevel = new UsualLevel();
  /** The microphone whose voice this one was last found to pick up. */
  #source?: { microphone: Microphone; echo: Echo };
  #comparedAt = -Infinity;

  constructor(private readonly room: ReadonlySet<Microphone>) {}

  get isFar(): boolean {
    const { newest } = this.history;
    const nearestDb = Math.max(...this.#others.map((other) => other.#ownLevel.at(newest) ?? -Infinity));
    const peakDb = this.history.peakDb(newest - PHRASE_TICKS, newest);
    const levelDb = Number.isFinite(peakDb) ? peakDb : this.#ownLevel.at(newest);
    return levelDb !== undefined && levelDb < nearestDb - FAR_DB;
  }

  /** Whether the speech at this tick should wait for more sound before it is judged. */
  isInDoubt(tick: number, heldTicks: number): boolean {
    if (this.room.size === 1 || heldTicks >= MAX_HOLD_TICKS) return false;
    const { newest } = this.history;
    const spoken = this.history.speechTicks(tick - PHRASE_TICKS, newest);
    const levelDb = this.#levelDb(tick);
    const contenders = this.#rivals(tick).filter(
      (rival) => rival.levelDb > Math.min(levelDb, this.#levelAsEarlyAs(rival.other, spoken)) - CLEARLY_DB,
    );
    if (contenders.some(({ other }) => other === this.#source?.microphone)) return true;
    const startsUnderAnother =
      spoken.length < MAX_HOLD_TICKS && contenders.some((rival) => rival.levelDb > levelDb + CLEARLY_DB);
    if (this.#isOwnLevel(tick)) return startsUnderAnother;
    // At the start of speech, a nearer microphone's copy may still be on its way.
    return contenders.length > 0 || newest - (spoken[0] ?? tick) <= MAX_LAG_TICKS;
  }

  /** Judges the speech at this tick. Call it once for each, in order. */
  isEcho(tick: number): boolean {
    if (this.#source && !this.room.has(this.#source.microphone)) this.#source = undefined;
    if (this.#isTimeToCompare(tick)) this.#findSource(tick);
    const isEcho = this.#isExplainedBySource(tick);
    (isEcho ? this.#echoLevel : this.#ownLevel).note(this.#levelDb(tick), tick);
    return isEcho;
  }

  get #others(): Microphone[] {
    return [...this.room].filter((other) => other !== this);
  }

  #levelDb(tick: number): number {
    return this.history.peakDb(tick - MAX_HOLD_TICKS, this.history.newest);
  }

  /** Speech starts softly, so a voice that has only just begun is weighed against as much of the start of this one. */
  #levelAsEarlyAs({ history }: Microphone, spoken: readonly number[]): number {
    const [start = 0] = spoken;
    const { length } = history.speechTicks(start - PHRASE_TICKS, history.newest);
    return length < MIN_COMPARED_TICKS ? this.history.peakDb(start, start + length - 1) : Infinity;
  }

  /** Judged since the last pause, because a sentence trails off. */
  #isOwnLevel(tick: number): boolean {
    const spoken = this.history.speechTicks(tick - SENTENCE_TICKS, tick);
    const start = spoken.findLast((each, i) => each - (spoken[i - 1] ?? -Infinity) > PAUSE_TICKS) ?? tick;
    const levelDb = this.history.peakDb(start, this.history.newest);
    const ownDb = this.#ownLevel.at(tick) ?? Infinity;
    const echoDb = this.#echoLevel.at(tick) ?? -Infinity;
    return levelDb > Math.max(ownDb - CLEARLY_DB, echoDb + CLEARLY_DB);
  }

  /** The microphones with speech around this tick, loudest first. */
  #rivals(tick: number) {
    return this.#others
      .filter((other) => other.history.peakDb(tick - MAX_LAG_TICKS, tick + MAX_LAG_TICKS) > -Infinity)
      .map((other) => ({ other, levelDb: other.history.peakDb(tick - MAX_HOLD_TICKS, tick + MAX_HOLD_TICKS) }))
      .sort((a, b) => b.levelDb - a.levelDb)
      .slice(0, MAX_RIVALS);
  }

  #isTimeToCompare(tick: number): boolean {
    const { history } = this;
    // Speech that has just begun is compared at every step, until there is enough of it to be sure.
    const isSettled = history.speechTicks(tick - PHRASE_TICKS, tick).length > MAX_LAG_TICKS;
    return Math.abs(history.newest - this.#comparedAt) >= (isSettled ? COMPARE_EVERY_TICKS : 1);
  }

  #findSource(tick: number): void {
    const { history } = this;
    const ticks = history.soundTicks(Math.min(tick, history.newest - PHRASE_TICKS), history.newest);
    this.#comparedAt = history.newest;
    const levelDb = this.#levelDb(tick);
    for (const rival of this.#rivals(tick)) {
      if (rival.levelDb < levelDb - FAR_DB) break;
      const { other } = rival;
      const found = compare(history, other.history, ticks);
      if (found === 'different' && this.#source?.microphone === other) this.#source = undefined;
      if (typeof found === 'string' || !this.#givesWayTo(other, found)) continue;
      if (other.#picksUp(this)) other.#source = undefined;
      const knownDb = this.#source?.microphone === other ? this.#source.echo.gainDb : Infinity;
      const gainDb = Math.min(found.gainDb, knownDb + MAX_GAIN_RISE_DB);
      this.#source = { microphone: other, echo: { ...found, gainDb } };
      return;
    }
  }

  #givesWayTo(other: Microphone, { gainDb, lagTicks }: Echo): boolean {
    if (other.#picksUp(this)) return gainDb < -CLEARLY_DB;
    if (this.#picksUp(other)) return gainDb < CLEARLY_DB;
    return gainDb < (lagTicks >= 0 ? TIE_DB : -TIE_DB);
  }

  /** Sources never form a ring, so one microphone always keeps the voice. */
  #picksUp(other: Microphone): boolean {
    const source = this.#source?.microphone;
    return source !== undefined && (source === other || source.#picksUp(other));
  }

  #isExplainedBySource(tick: number): boolean {
    if (!this.#source) return false;
    const { echo, microphone } = this.#source;
    const source = microphone.history;
    const sourceTick = tick - echo.lagTicks;
    if (source.peakDb(sourceTick - PHRASE_TICKS, sourceTick + MAX_LAG_TICKS) === -Infinity) return false;
    const heardUntil = source.newest + echo.lagTicks - 1;
    if (tick > heardUntil) return false;
    const around = this.history.speechTicks(tick - WORD_END_TICKS, Math.min(tick + WORD_START_TICKS, heardUntil));
    // One loud step may be a knock, or the room's resonance.
    return around.filter((near) => exceedsEcho(this.history, source, echo, near)).length < 2;
  }
}
