import type { CaptionEntry } from '../caption-log';
import { readingOf, type Passage, type Viewer } from '../reading';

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
  finished: boolean;
  note?: 'uncertain' | 'untranslated' | 'corrected' | 'withdrawn' | 'gap';
  gapMs?: number;
}

export function sentenceOf(entry: CaptionEntry, viewer: Viewer): Sentence {
  const { id, speakerParticipantId, sourceText, corrected, withdrawn, gap } = entry.line;
  const { main, original, mark, settled } = readingOf(entry, viewer);
  const unmarked = gap ? 'gap' : withdrawn ? 'withdrawn' : corrected ? 'corrected' : undefined;
  const foreign = mark === 'uncertain' || mark === 'untranslated';
  // A doubtful start is often recognised a moment later.
  const awaited = !original && (mark === 'translating' || (mark === 'uncertain' && !settled)) ? main : undefined;
  return {
    key: corrected && !withdrawn ? `${id} ${sourceText}` : id,
    lineId: id,
    speakerId: gap?.everyone ? '' : speakerParticipantId,
    text: awaited ? '' : main.text,
    language: main.language,
    foreign,
    awaited,
    finished: settled,
    note: awaited ? undefined : foreign ? mark : unmarked,
    gapMs: gap?.durationMs,
  };
}
