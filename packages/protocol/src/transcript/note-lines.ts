import type { NoteNode } from '../note/schema.ts';

interface Span {
  text: string;
  bold: boolean;
  italic: boolean;
}

/** A paragraph or heading of a note. */
export interface NoteLine {
  isHeading: boolean;
  /** How many lists it is in. */
  depth: number;
  /** For a list item's first line, its bullet or number. */
  marker?: string;
  spans: Span[];
}

function spanOf({ text = '\n', marks = [] }: NoteNode): Span {
  const names = marks.map(({ type }) => type);
  return { text, bold: names.includes('bold'), italic: names.includes('italic') };
}

function linesIn({ type, content = [] }: NoteNode, depth: number): NoteLine[] {
  if (type === 'paragraph' || type === 'heading') {
    return [{ isHeading: type === 'heading', depth, spans: content.map(spanOf) }];
  }
  if (type !== 'bulletList' && type !== 'orderedList') return content.flatMap((block) => linesIn(block, depth));
  return content.flatMap((item, index) => {
    const marker = type === 'bulletList' ? '•' : `${index + 1}.`;
    return linesIn(item, depth + 1).map((line, place) => (place === 0 ? { marker, ...line } : line));
  });
}

/** A note to read, without the editor's code. A note with nothing but blank lines has none. */
export function noteLines(contentJson: string): NoteLine[] {
  const lines = linesIn(JSON.parse(contentJson) as NoteNode, 0);
  return lines.some(({ spans }) => spans.some(({ text }) => text.trim())) ? lines : [];
}

/** Plain text, which every device opens and in which nothing that people typed can act as markup. */
export const noteText = (lines: NoteLine[]): string =>
  lines
    .map(({ depth, marker, spans }) => {
      const start = '  '.repeat(marker ? depth - 1 : depth) + (marker ? `${marker} ` : '');
      const words = spans.map(({ text }) => text).join('');
      return `${start}${words.replaceAll('\n', `\n${' '.repeat(start.length)}`)}\n`;
    })
    .join('');
