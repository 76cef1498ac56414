import { basename } from 'node:path';
import type { CaptionLine } from '@mvm/protocol';
import { ENGLISH_WORDS, marksOf, transcriptText, transcriptVtt } from '@mvm/protocol/transcript';
import type { Reader } from './languages.ts';

/** Turns one recording's lines into what is printed. Each piece ends with a line break. */
type View = (lines: AsyncIterable<CaptionLine>, file: string, reader: Reader) => AsyncIterable<string>;

const MARKS = marksOf(ENGLISH_WORDS);

function inScript(line: CaptionLine, { convertChinese }: Reader): CaptionLine {
  if (!convertChinese) return line;
  const { sourceLanguage, sourceText, translations } = line;
  return {
    ...line,
    sourceText: sourceLanguage === 'zh' ? convertChinese(sourceText) : sourceText,
    translations: { ...translations, ...(translations.zh && { zh: convertChinese(translations.zh) }) },
  };
}

function withEveryTranslation(line: CaptionLine): string {
  const { offsetMs, uncertain, sourceLanguage, sourceText, translations, untranslated = [] } = line;
  const time = new Date(offsetMs).toISOString().slice(11, 19);
  const rows = [
    ...Object.entries(translations),
    ...untranslated.map((language) => [language, `(${MARKS.untranslated})`] as const),
  ].map(([language, text]) => `${' '.repeat(time.length)}  ${language}  ${text}`);
  return [`${time}  ${uncertain ? '? ' : sourceLanguage}  ${sourceText}`, ...rows].join('\n');
}

const lineByLine = (show: (line: CaptionLine, file: string) => string): View =>
  async function* (lines, file, reader) {
    for await (const line of lines) yield `${show(inScript(line, reader), file)}\n`;
  };

const asTranscript = (write: typeof transcriptText): View =>
  async function* (captions, file, reader) {
    const lines = [];
    try {
      for await (const line of captions) lines.push(line);
    } finally {
      // Also after a failure, so that a fault near the end doesn't lose the rest.
      yield write({ ...reader, heading: [basename(file)], lines, nameOf: () => '', marks: MARKS });
    }
  };

export const VIEWS = {
  all: lineByLine(withEveryTranslation),
  json: lineByLine((line, file) => JSON.stringify({ ...line, file })),
  text: asTranscript(transcriptText),
  vtt: asTranscript(transcriptVtt),
};
