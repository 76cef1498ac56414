import type { CaptionLine, CaptionPage } from '@mvm/protocol';
import { createStore } from 'zustand/vanilla';
import { draftsOf } from './drafts';
import { withLiveLine, type LiveLine } from './live-lines';
import { chooseStrip, EMPTY_STRIP, withTouch, type Strip, type Touch } from './strip';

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
  strip: Strip;
  live: readonly LiveLine[];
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
    strip: EMPTY_STRIP,
    live: [],
    latestFinalId: undefined,
    revision: 0,
  }));

  private live: readonly LiveLine[] = [];
  private touches: readonly Touch[] = [];
  /** Every change up to here is in hand. */
  private cursor = 0;
  /** Live finals may move the cursor only while no gap lies before them. */
  private caughtUp = false;
  private interruptions = 0;
  private revision = 0;

  constructor(private readonly now: () => number) {}

  partial(line: CaptionLine): void {
    if (this.entries.get(line.id)?.line.isFinal) return;
    this.touches = withTouch(this.touches, line, this.now());
    this.live = withLiveLine(this.live, line, this.entries.get(line.id)?.line, this.now());
    this.publish(this.put(line, 0));
  }

  final(line: CaptionLine, cursor: number): void {
    if (this.caughtUp) this.cursor = Math.max(this.cursor, cursor);
    // Withdrawing a line must not bring it back into the strip, nor must a gap's growing.
    const isNews = !line.withdrawn && !(line.gap && this.entries.has(line.id));
    if (isNews) this.touches = withTouch(this.touches, line, this.now());
    this.live = withLiveLine(this.live, line, this.entries.get(line.id)?.line, this.now());
    this.publish(this.put(line, cursor), line.id);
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

  finalLines(): CaptionLine[] {
    return this.store.getState().order.flatMap((id) => {
      const line = this.entries.get(id)?.line;
      return line?.isFinal ? [line] : [];
    });
  }

  private putPage(page: CaptionPage): CaptionPage {
    this.publish(page.lines.map((line) => this.put(line, page.cursor)).includes(true));
    return page;
  }

  /** Keeps the line unless a newer version is in hand, and returns whether the order has changed. */
  private put(line: CaptionLine, version: number): boolean {
    const known = this.entries.get(line.id);
    if (known && known.version > version) return false;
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
    this.touches = this.touches.filter(({ id }) => id !== added.line.id);
    return added;
  }

  private dropPartials(matches: (lineId: string) => boolean): void {
    for (const [id, { line }] of this.entries) if (!line.isFinal && matches(id)) this.entries.delete(id);
    this.touches = this.touches.filter(({ id }) => this.entries.has(id));
    this.publish(true);
  }

  private publish(reordered: boolean, finalId?: string): void {
    this.store.setState(({ order, strip, latestFinalId }) => ({
      order: reordered ? this.sortedIds() : order,
      strip: chooseStrip(this.touches, strip),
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
