import type { LanguageCode } from '../languages.ts';
import type { CaptionLine } from '../records.ts';
import { singleLine } from '../text.ts';
import { gapLength } from './clock-time.ts';

/** What to save. Every word that isn't speech is passed in, so that it can be in the reader's language. */
export interface Transcript {
  /** Lines above the first caption, such as the title and the date. */
  heading: readonly string[];
  /** In any order. Partial and withdrawn lines are left out. */
  lines: readonly CaptionLine[];
  /** Each line is given in this language too. */
  language: LanguageCode;
  /** An empty name is left out. */
  nameOf: (participantId: string) => string;
  /** Each is shown in brackets beside the lines that it fits. */
  marks: { uncertain: string; corrected: string; untranslated: string; gap: (length: string) => string };
  /** Says that more is still to be written down. It follows the last line. */
  unfinishedNote?: string;
  /** Puts Chinese into the reader's script. No other language is passed to it. */
  convertChinese?: (text: string) => string;
}

export interface Entry {
  offsetMs: number;
  name: string;
  /** Such as `(corrected)`, or empty. */
  marks: string;
  /** What was said, then its translation. Each is one line of text. */
  passages: { language: CaptionLine['sourceLanguage']; text: string }[];
  /** Only for a gap, which has no passages. */
  gapMs?: number;
}

/** The lines as every format shows them, in the order in which they were spoken. */
export function entriesOf({ lines, language, nameOf, marks, unfinishedNote, convertChinese }: Transcript): Entry[] {
  const passage = (code: CaptionLine['sourceLanguage'], text: string) => ({
    language: code,
    text: singleLine(code === 'zh' && convertChinese ? convertChinese(text) : text),
  });

  function entryOf(line: CaptionLine): Entry {
    const offsetMs = Math.max(0, Math.round(line.offsetMs));
    const name = line.gap?.everyone ? '' : singleLine(nameOf(line.speakerParticipantId));
    if (line.gap) {
      const gapMs = Math.round(line.gap.durationMs);
      return { offsetMs, name, marks: `(${marks.gap(gapLength(gapMs))})`, passages: [], gapMs };
    }
    const isForeign = !line.uncertain && line.sourceLanguage !== language;
    const translation = isForeign ? line.translations[language] : undefined;
    const applying = [
      line.uncertain && marks.uncertain,
      line.corrected && marks.corrected,
      isForeign && !translation && marks.untranslated,
    ];
    return {
      offsetMs,
      name,
      marks: applying.flatMap((mark) => (mark ? [`(${mark})`] : [])).join(' '),
      passages: [
        passage(line.sourceLanguage, line.sourceText),
        ...(translation ? [passage(language, translation)] : []),
      ],
    };
  }

  const entries = lines
    .filter(({ isFinal, withdrawn }) => isFinal && !withdrawn)
    .map(entryOf)
    .sort((a, b) => a.offsetMs - b.offsetMs);
  if (!unfinishedNote) return entries;
  const offsetMs = entries.at(-1)?.offsetMs ?? 0;
  return [...entries, { offsetMs, name: '', marks: `(${singleLine(unfinishedNote)})`, passages: [] }];
}
