import type { LanguageCode } from '../languages.ts';
import type { CaptionLine } from '../records.ts';
import { singleLine } from '../text.ts';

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
  marks: { uncertain: string; corrected: string; untranslated: string };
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
}

/** The lines as every format shows them, in the order in which they were spoken. */
export function entriesOf({ lines, language, nameOf, marks, convertChinese }: Transcript): Entry[] {
  const passage = (code: CaptionLine['sourceLanguage'], text: string) => ({
    language: code,
    text: singleLine(code === 'zh' && convertChinese ? convertChinese(text) : text),
  });

  function entryOf(line: CaptionLine): Entry {
    const isForeign = !line.uncertain && line.sourceLanguage !== language;
    const translation = isForeign ? line.translations[language] : undefined;
    const applying = [
      line.uncertain && marks.uncertain,
      line.corrected && marks.corrected,
      isForeign && !translation && marks.untranslated,
    ];
    return {
      offsetMs: Math.max(0, Math.round(line.offsetMs)),
      name: singleLine(nameOf(line.speakerParticipantId)),
      marks: applying.flatMap((mark) => (mark ? [`(${mark})`] : [])).join(' '),
      passages: [
        passage(line.sourceLanguage, line.sourceText),
        ...(translation ? [passage(language, translation)] : []),
      ],
    };
  }

  return lines
    .filter(({ isFinal, withdrawn }) => isFinal && !withdrawn)
    .map(entryOf)
    .sort((a, b) => a.offsetMs - b.offsetMs);
}
