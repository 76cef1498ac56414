import {
  directionOf,
  directionOfLanguage,
  LANGUAGES,
  sentenceGap,
  UNDETERMINED,
  withNumbersInPlace,
} from '@mvm/protocol';
import type { CaptionLine, LanguageCode } from '@mvm/protocol';
import { markup, type Content, type Markup } from './markup.ts';

type Language = CaptionLine['sourceLanguage'];

/** What someone said or typed at one time. */
export interface Turn {
  name?: string;
  time: string;
  marks: string[];
  language: Language;
  sentences: { text: string; translations: CaptionLine['translations'] }[];
}

export interface Layout {
  columns: LanguageCode[];
  tagOf: (language: Language) => string;
  /** Puts a translation into the reader's script. */
  inScript: (text: string, language: Language) => string;
  untranslated: string;
  /** The language of the marks. */
  locale: string;
}

const markOf = (text: string, { locale }: Layout) => markup`<bdi class="mark" lang="${locale}">(${text})</bdi>`;

/** `texts` has a hole for each sentence that wasn't translated. */
function cell(texts: (string | undefined)[], language: Language, layout: Layout, role: string, span = 1): Markup {
  const direction = directionOf(texts.join(' '), language);
  const gap = language === UNDETERMINED ? ' ' : sentenceGap(language);
  const sentences = texts
    .filter((text, index) => text || index === 0 || texts[index - 1])
    .map((text, index): Content => [
      index > 0 && gap,
      text ? withNumbersInPlace(text, direction) : markOf(layout.untranslated, layout),
    ]);
  const paragraph = markup`<p class="${role}" lang="${layout.tagOf(language)}" dir="${direction}">${sentences}</p>`;
  return span > 1 ? markup`<td colspan="${String(span)}">${paragraph}</td>` : markup`<td>${paragraph}</td>`;
}

function rowsOf({ language, sentences }: Turn, layout: Layout): Content {
  if (sentences.length === 0) return undefined;
  const { columns, inScript } = layout;
  const original = (span?: number) =>
    cell(
      sentences.map(({ text }) => text),
      language,
      layout,
      'original',
      span,
    );
  const translated = (column: LanguageCode) => {
    const texts = sentences.map(({ translations }) => translations[column]);
    return cell(
      texts.map((text) => text && inScript(text, column)),
      column,
      layout,
      'translation',
    );
  };
  // A price has no language, and the host may have dropped the one that was spoken.
  const across = !columns.some((column) => column === language) && markup`<tr>${original(columns.length)}</tr>`;
  const sideBySide =
    language !== UNDETERMINED && columns.map((column) => (column === language ? original() : translated(column)));
  return [across, sideBySide && markup`<tr>${sideBySide}</tr>`];
}

/** A table with a column for each language, whose head a printer repeats on every page. */
export function* tableOf(turns: Iterable<Turn>, layout: Layout): Generator<Markup> {
  const { columns, tagOf } = layout;
  const heads = columns.map((code) => {
    const { nativeName } = LANGUAGES[code];
    return markup`<th scope="col" lang="${tagOf(code)}" dir="${directionOfLanguage(code)}">${nativeName}</th>`;
  });
  yield markup`<table><thead><tr>${heads}</tr></thead>\n`;
  for (const turn of turns) {
    const name = turn.name !== undefined && markup`<bdi>${turn.name}</bdi> `;
    const marks = turn.marks.map((mark) => [' ', markOf(mark, layout)]);
    const label = markup`<th scope="rowgroup" colspan="${String(columns.length)}">${name}<span class="time">${turn.time}</span>${marks}</th>`;
    yield markup`<tbody><tr>${label}</tr>${rowsOf(turn, layout)}</tbody>\n`;
  }
  yield markup`</table>\n`;
}
