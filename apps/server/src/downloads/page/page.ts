import { honestFileName, singleLine, UNDETERMINED, type ChatMessage, type SharedFile } from '@mvm/protocol';
import type { NoteNode } from '@mvm/protocol/note';
import {
  clockTime,
  columnsOf,
  gapLength,
  marksOf,
  noteLines,
  startText,
  tagOf,
  wordsOf,
} from '@mvm/protocol/transcript';
import type { MeetingRecord, Spoken, TranscriptExport } from '@mvm/protocol/transcript';
import { markup, type Markup } from './markup.ts';
import { noteMarkup } from './note.ts';
import { paragraphsOf } from './paragraphs.ts';
import { STYLE } from './style.ts';
import { tableOf, type Layout, type Turn } from './turns.ts';

interface Everything extends Spoken {
  chat: ChatMessage[];
  /** Absent for someone who left early. */
  noteJson?: string;
  files: SharedFile[];
}

const UNITS = ['byte', 'kilobyte', 'megabyte'] as const;

function sizeText(bytes: number, locale: string): string {
  const power = UNITS.findLastIndex((_, index) => index === 0 || bytes >= 1024 ** index);
  return (bytes / 1024 ** power).toLocaleString(locale, {
    style: 'unit',
    unit: UNITS[power],
    maximumFractionDigits: 1,
  });
}

const aside = (text: string) => markup`<p class="aside">${text}</p>\n`;

function* sections(meeting: MeetingRecord, request: TranscriptExport, everything: Everything): Generator<Markup> {
  const { names, lines, transcribing, chat, noteJson, files, convertChinese } = everything;
  const { locale, timeZone } = request;
  const words = wordsOf(request);
  const nameOf = (id: string) => names.get(id) ?? words.someone;
  const timeOfDay = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone });
  const layout: Layout = {
    columns: columnsOf(meeting, request),
    tagOf: (language) => tagOf(language, request),
    inScript: (text, language) => (language === 'zh' && convertChinese ? convertChinese(text) : text),
    untranslated: words.untranslated,
    locale,
  };
  const paragraphs = paragraphsOf(lines);

  function* spoken(): Generator<Turn> {
    for (const paragraph of paragraphs) {
      const [{ speakerParticipantId, offsetMs, sourceLanguage: language, uncertain, gap }] = paragraph;
      const marks = [
        gap && marksOf(words).gap(gapLength(gap.durationMs)),
        uncertain && !gap && words.uncertain,
        paragraph.some(({ corrected }) => corrected) && words.corrected,
      ];
      yield {
        name: gap?.everyone ? undefined : nameOf(speakerParticipantId),
        time: clockTime(offsetMs),
        marks: marks.filter((mark) => typeof mark === 'string'),
        language,
        sentences: (gap ? [] : paragraph).map(({ sourceText, translations }) => ({
          text: layout.inScript(singleLine(sourceText), language),
          translations,
        })),
      };
    }
  }

  function* typed(): Generator<Turn> {
    for (const { senderParticipantId, sentAt, language = UNDETERMINED, ...message } of chat) {
      const time = timeOfDay.format(new Date(sentAt));
      yield { name: nameOf(senderParticipantId), time, marks: [], language, sentences: [message] };
    }
  }

  const people = [...new Set(names.values())].map((name, index) => markup`${index > 0 && ' · '}<bdi>${name}</bdi>`);
  yield markup`<h1><bdi>${meeting.title}</bdi></h1>\n<p>${startText(meeting, request)}</p>\n`;
  if (people.length > 0) yield markup`<p><strong>${words.people}</strong> ${people}</p>\n`;
  yield aside(words.machineMade);
  if (meeting.until) yield aside(words.untilLeaving);

  yield markup`<h2>${words.transcript}</h2>\n`;
  yield* paragraphs.length > 0 ? tableOf(spoken(), layout) : [aside(words.nothing)];
  if (transcribing) yield aside(words.unfinished);

  yield markup`<h2>${words.chat}</h2>\n`;
  yield* chat.length > 0 ? tableOf(typed(), layout) : [aside(words.nothing)];

  if (noteJson !== undefined) {
    yield markup`<h2>${words.note}</h2>\n`;
    const isBlank = noteLines(noteJson).length === 0;
    yield isBlank ? aside(words.nothing) : markup`<div>${noteMarkup(JSON.parse(noteJson) as NoteNode)}</div>\n`;
  }

  const items = files.map(({ name, sizeBytes, uploaderParticipantId }) => {
    const details = markup`${sizeText(sizeBytes, locale)} · <bdi>${nameOf(uploaderParticipantId)}</bdi>`;
    return markup`<li><bdi dir="ltr">${honestFileName(name)}</bdi> <span class="aside">${details}</span></li>\n`;
  });
  yield markup`<h2>${words.files}</h2>\n`;
  yield* items.length > 0 ? [markup`<ul>${items}</ul>\n`, aside(words.filesApart)] : [aside(words.nothing)];
}

/** The whole record as one page, in parts. It fetches and runs nothing, and its policy holds it to that. */
export function* pageParts(
  meeting: MeetingRecord,
  request: TranscriptExport,
  everything: Everything,
): Generator<string> {
  yield markup`<!doctype html>
<html lang="${request.locale}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${meeting.title}</title>
<style>${STYLE}</style>
</head>
<body>
<main>
`.source;
  for (const { source } of sections(meeting, request, everything)) yield source;
  yield '</main>\n</body>\n</html>\n';
}
