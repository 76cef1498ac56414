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
  /** Lines stored by the first release have none. */
  durationMs?: number;
  speakerId?: string;
  name: string;
  /** Such as `(corrected)`, or empty. */
  marks: string;
  /** What was said, then its translation. Each is one line of text. A gap has none. */
  passages: { language: CaptionLine['sourceLanguage']; text: string }[];
}

/** The lines that belong in a record, in the order in which they were spoken. */
export const asSpoken = (lines: Iterable<CaptionLine>): CaptionLine[] =>
  [...lines].filter(({ isFinal, withdrawn }) => isFinal && !withdrawn).sort((a, b) => a.offsetMs - b.offsetMs);

/** The lines as text and WebVTT show them. */
export function* entriesOf(transcript: Transcript): Generator<Entry> {
  const { lines, language, nameOf, marks, unfinishedNote, convertChinese } = transcript;
  const passage = (code: CaptionLine['sourceLanguage'], text: string) => ({
    language: code,
    text: singleLine(code === 'zh' && convertChinese ? convertChinese(text) : text),
  });

  function entryOf(line: CaptionLine): Entry {
    const offsetMs = Math.max(0, Math.round(line.offsetMs));
    const name = line.gap?.everyone ? '' : singleLine(nameOf(line.speakerParticipantId));
    if (line.gap) {
      const { durationMs } = line.gap;
      return { offsetMs, durationMs, name, marks: `(${marks.gap(gapLength(durationMs))})`, passages: [] };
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
      durationMs: line.durationMs,
      speakerId: line.speakerParticipantId,
      name,
      marks: applying.flatMap((mark) => (mark ? [`(${mark})`] : [])).join(' '),
      passages: [
        passage(line.sourceLanguage, line.sourceText),
        ...(translation ? [passage(language, translation)] : []),
      ],
    };
  }

  let offsetMs = 0;
  for (const line of asSpoken(lines)) {
    const entry = entryOf(line);
    ({ offsetMs } = entry);
    yield entry;
  }
  if (unfinishedNote) yield { offsetMs, name: '', marks: `(${singleLine(unfinishedNote)})`, passages: [] };
}
