import type { CaptionEntry, CaptionState } from '../caption-log';
import { readingOf, type Passage, type Reading, type Viewer } from '../reading';

/** A caption line as it goes into one language's paragraphs. */
export interface Sentence extends Passage {
  /** A correction has another key than the words it replaces, and so is shown anew. */
  key: string;
  lineId: string;
  speakerId: string;
  /** The words stay as they were said, since they could not be translated. */
  foreign: boolean;
  /** What was said, while it has no translation at all. `text` is then empty. */
  awaited?: Passage;
  /** Its speaker is still saying it. */
  underWay: boolean;
  /** Its words are final in this language. */
  finished: boolean;
  note?: 'uncertain' | 'untranslated' | 'corrected' | 'withdrawn' | 'gap';
  gapMs?: number;
}

/** What was said, if a translation may yet come. A doubtful start is often recognised a moment later. */
export const awaitedOf = ({ main, original, mark, settled }: Reading): Passage | undefined =>
  !original && (mark === 'translating' || (mark === 'uncertain' && !settled)) ? main : undefined;

function sentenceOf(entry: CaptionEntry, viewer: Viewer): Sentence {
  const { id, speakerParticipantId, sourceText, isFinal, corrected, withdrawn, gap } = entry.line;
  const reading = readingOf(entry, viewer);
  const { main, mark, settled } = reading;
  const unmarked = gap ? 'gap' : withdrawn ? 'withdrawn' : corrected ? 'corrected' : undefined;
  const foreign = mark === 'uncertain' || mark === 'untranslated';
  const awaited = awaitedOf(reading);
  return {
    key: corrected && !withdrawn ? `${id} ${sourceText}` : id,
    lineId: id,
    speakerId: gap?.everyone ? '' : speakerParticipantId,
    text: awaited ? '' : main.text,
    language: main.language,
    foreign,
    awaited,
    underWay: !isFinal,
    finished: settled,
    note: awaited ? undefined : foreign ? mark : unmarked,
    gapMs: gap?.durationMs,
  };
}

/** A line that began this long before a reader turned to a language, and lacks it, is old once it is translated. */
const FRESH_MS = 8000;

/** Reads the live lines for a viewer who begins now. A line that hasn't changed gives the same sentence again. */
export function sentencesFor(viewer: Viewer, now: () => number): (state: CaptionState) => Sentence[] {
  const known = new WeakMap<CaptionEntry, Sentence>();
  const passedOver = new Set<string>();
  const freshFrom = now() - FRESH_MS;
  return ({ live, entries }) =>
    live.flatMap(({ id, heardAt }) => {
      const entry = entries.get(id);
      if (!entry) return [];
      const sentence = known.get(entry) ?? sentenceOf(entry, viewer);
      known.set(entry, sentence);
      if (sentence.awaited && entry.line.isFinal && heardAt < freshFrom) passedOver.add(sentence.key);
      return passedOver.has(sentence.key) ? [] : sentence;
    });
}
