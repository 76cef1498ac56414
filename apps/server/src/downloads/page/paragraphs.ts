import type { CaptionLine } from '@mvm/protocol';
import { asSpoken } from '@mvm/protocol/transcript';

/** From one line's start to the next one's, since old lines don't know when they ended. */
const PAUSE_MS = 30_000;
/** With more, columns in different languages drift apart, and a paragraph no longer fits a printed page. */
const MOST_LINES = 6;
const MOST_CHARACTERS = 400;

export type Paragraph = [CaptionLine, ...CaptionLine[]];

function continues(paragraph: Paragraph, line: CaptionLine): boolean {
  const last = paragraph.at(-1) ?? paragraph[0];
  return (
    !last.gap &&
    !line.gap &&
    line.speakerParticipantId === last.speakerParticipantId &&
    line.sourceLanguage === last.sourceLanguage &&
    line.offsetMs - last.offsetMs < PAUSE_MS &&
    paragraph.length < MOST_LINES &&
    paragraph.reduce((sum, { sourceText }) => sum + sourceText.length, 0) < MOST_CHARACTERS
  );
}

/** What one person said in one language without a long pause. A gap stands alone. */
export function paragraphsOf(lines: Iterable<CaptionLine>): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const line of asSpoken(lines)) {
    const open = paragraphs.at(-1);
    if (open && continues(open, line)) open.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs;
}
