import type { Addition } from '@mvm/captions';
import type { CaptionLine } from '@mvm/protocol';
import { distance } from 'fastest-levenshtein';

/** An addition as a line of its own, not yet translated. */
export function standingAlone(line: CaptionLine, addition: Addition): CaptionLine {
  const { meetingId, speakerParticipantId, sourceLanguage, uncertain, offsetMs, durationMs, additions } = line;
  const endMs =
    additions?.find((later) => later.offsetMs > addition.offsetMs)?.offsetMs ?? offsetMs + (durationMs ?? 0);
  const timed = {
    ...addition,
    ...(durationMs !== undefined && { durationMs: Math.max(0, endMs - addition.offsetMs) }),
  };
  return { ...timed, meetingId, speakerParticipantId, sourceLanguage, translations: {}, isFinal: true, uncertain };
}

export const isNewTo = (stored: CaptionLine | undefined, addition: Addition): boolean =>
  !stored?.additions?.some(({ id }) => id === addition.id);

/** The captioner's version with all that has been added to the line, of which it only knows the newest. */
export function withAdditions(version: CaptionLine, stored: CaptionLine | undefined, added?: Addition): CaptionLine {
  const additions = [...(stored?.additions ?? []), ...(added ? [added] : [])];
  return additions.length > 0 ? { ...version, additions } : version;
}

/** For a client that doesn't say: the length at which the line was most like the correction. */
function likeliestSeen({ sourceText, additions = [] }: CaptionLine, correction: string): number {
  let best = { seen: additions.length, edits: distance(sourceText, correction) };
  let text = sourceText;
  for (const [seen, addition] of [...additions.entries()].reverse()) {
    text = text.slice(0, Math.max(0, text.length - addition.sourceText.length)).trimEnd();
    const edits = distance(text, correction);
    if (edits < best.edits) best = { seen, edits };
  }
  return best.seen;
}

/** The words that were added while the speaker typed a correction, which it therefore doesn't replace. */
export function unseenAdditions(line: CaptionLine, correction: string, seen?: number): CaptionLine[] {
  if (!line.additions) return [];
  return line.additions
    .slice(seen ?? likeliestSeen(line, correction))
    .filter(({ sourceText }) => sourceText !== '')
    .map((addition) => standingAlone(line, addition));
}
