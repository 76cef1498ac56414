import type { CaptionLine, CaptionPage } from '@mvm/protocol';
import { createStore } from 'zustand/vanilla';
import { draftsOf } from './drafts';
import { withLiveLine, type LiveLine } from './live-lines';

export interface CaptionEntry {
  line: CaptionLine;
  /** The latest words in each language, shown until the final line's own arrive. */
  drafts: CaptionLine['translations'];
  /** The history cursor at which this version was current; 0 for a partial. */
  version: number;
}

export interface CaptionState {
  /** Changed in place, so that a partial costs the same in a long meeting. Select an entry, never the map. */
  entries: ReadonlyMap<string, CaptionEntry>;
  /** Line ids in the order of speech. A new array only when a line comes or goes. */
  order: readonly string[];
  live: readonly LiveLine[];
  /** The first line that ended during the latest spell in another app. */
  firstMissedId: string | undefined;
  /** The last final line that came live. */
  latestFinalId: string | undefined;
  /** Goes up whenever a final line comes or changes, and never for a partial. */
  revision: number;
}

/** Merges live caption events and pages of history into one transcript, with no gap and no repeat. */
export class CaptionLog {
  private readonly entries = new Map<string, CaptionEntry>();
  readonly store = createStore<CaptionState>(() => ({
    entries: this.entries,
    order: [],
    live: [],
    firstMissedId: undefined,
    latestFinalId: undefined,
    revision: 0,
  }));

  private live: readonly LiveLine[] = [];
  /** Every change up to here is in hand. */
  private cursor = 0;
  /** Live finals may move the cursor only while no gap lies before them. */
  private caughtUp = false;
  private interruptions = 0;
  private revision = 0;
  /** Kept after the return until live lines flow, since the missed ones may have yet to be fetched. */
  private absence: { had: Set<string>; selfId: string; isOver: boolean } | undefined;

  constructor(
    private readonly now: () => number,
    private readonly isKeptMuted: (speakerId: string) => boolean = () => false,
  ) {}

  partial(line: CaptionLine): void {
    if (this.entries.get(line.id)?.line.isFinal) return;
    this.endAbsence();
    this.live = withLiveLine(this.live, line, this.entries.get(line.id)?.line, this.now());
    this.publish(this.put(line, 0));
  }

  final(line: CaptionLine, cursor: number): void {
    if (this.caughtUp) this.cursor = Math.max(this.cursor, cursor);
    this.endAbsence();
    const known = this.entries.get(line.id)?.line;
    this.live = withLiveLine(this.live, line, known, this.now());
    const reordered = this.put(line, cursor);
    const isNews = line.withdrawn === true || this.live.some(({ id }) => id === line.id);
    this.publish(reordered, isNews ? line.id : undefined);
  }

  drop(lineId: string | null): void {
    this.dropPartials((id) => lineId === null || id === lineId);
  }

  /** The live events have stopped. Open partials go, since their endings may never be heard. */
  interrupt(): void {
    this.caughtUp = false;
    this.interruptions++;
    this.dropPartials(() => true);
  }

  /** Fetches whatever was missed. Call it once live events are flowing. */
  async catchUp(fetchAfter: (cursor: number) => Promise<CaptionPage>): Promise<void> {
    const { interruptions } = this;
    for (let more = true; more;) {
      const page = await fetchAfter(this.cursor);
      if (interruptions !== this.interruptions) return;
      this.cursor = Math.max(this.cursor, page.cursor);
      this.putPage(page);
      more = page.more;
    }
    this.caughtUp = true;
  }

  /** Fetches the rest without moving the cursor: someone who has left is not shown every line, and may come back. */
  async complete(fetchAfter: (cursor: number) => Promise<CaptionPage>): Promise<{ transcribing: boolean }> {
    let page = this.putPage(await fetchAfter(this.cursor));
    while (page.more) page = this.putPage(await fetchAfter(page.cursor));
    return { transcribing: page.transcribing ?? false };
  }

  /** The reader has turned to another app. */
  lookAway(selfId: string): void {
    this.absence = { had: new Set(this.finalLines().map(({ id }) => id)), selfId, isOver: false };
  }

  lookBack(): void {
    if (this.absence) this.absence.isOver = true;
    this.markMissed();
  }

  finalLines(): CaptionLine[] {
    return this.store.getState().order.flatMap((id) => {
      const line = this.entries.get(id)?.line;
      return line?.isFinal ? [line] : [];
    });
  }

  private putPage(page: CaptionPage): CaptionPage {
    this.publish(page.lines.map((line) => this.put(line, page.cursor)).includes(true));
    this.markMissed();
    return page;
  }

  private markMissed(): void {
    if (!this.absence?.isOver) return;
    const { had, selfId } = this.absence;
    const missed = this.finalLines().find((line) => !had.has(line.id) && line.speakerParticipantId !== selfId);
    if (missed) this.store.setState({ firstMissedId: missed.id });
  }

  private endAbsence(): void {
    if (this.absence?.isOver && this.caughtUp) this.absence = undefined;
  }

  /** Keeps the line unless a newer version is in hand, and returns whether the order has changed. */
  private put(line: CaptionLine, version: number): boolean {
    const known = this.entries.get(line.id);
    if (known && known.version > version) return false;
    // Or a muted listener could type onto every strip and the projector, by "correcting" an old line.
    const isRetyped = line.corrected && !line.withdrawn && known?.line.sourceText !== line.sourceText;
    if (isRetyped && this.isKeptMuted(line.speakerParticipantId)) {
      this.takeOffStrip(line.id);
      this.store.setState({ latestFinalId: undefined });
    }
    const added = this.takeAddedPartial(line);
    this.entries.set(line.id, { line, drafts: draftsOf(line, known, added), version });
    if (line.isFinal) this.revision++;
    return added !== undefined || known?.line.offsetMs !== line.offsetMs;
  }

  /** Its own drop comes a moment after the line that took it in, in which its words would be on screen twice. */
  private takeAddedPartial({ additions }: CaptionLine): CaptionEntry | undefined {
    const added = this.entries.get(additions?.at(-1)?.id ?? '');
    if (!added || added.line.isFinal) return undefined;
    this.entries.delete(added.line.id);
    this.takeOffStrip(added.line.id);
    return added;
  }

  private takeOffStrip(lineId: string): void {
    this.live = this.live.filter(({ id }) => id !== lineId);
  }

  private dropPartials(matches: (lineId: string) => boolean): void {
    for (const [id, { line }] of this.entries) if (!line.isFinal && matches(id)) this.entries.delete(id);
    this.live = this.live.filter(({ id }) => this.entries.has(id));
    this.publish(true);
  }

  private publish(reordered: boolean, finalId?: string): void {
    this.store.setState(({ order, latestFinalId }) => ({
      order: reordered ? this.sortedIds() : order,
      live: this.live,
      latestFinalId: finalId ?? latestFinalId,
      revision: this.revision,
    }));
  }

  private sortedIds(): string[] {
    return [...this.entries.values()]
      .sort(({ line: a }, { line: b }) => a.offsetMs - b.offsetMs || (a.id < b.id ? -1 : 1))
      .map(({ line }) => line.id);
  }
}
