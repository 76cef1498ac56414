import type { z } from 'zod';
import type { LanguageCode } from '../languages.ts';
import type * as schemas from '../schemas/downloads.ts';
import type { Transcript } from './entries.ts';
import { transcriptFileName } from './file-name.ts';
import { textParts } from './text.ts';
import { vttParts } from './vtt.ts';
import { ENGLISH_WORDS, marksOf, type Words } from './words.ts';

export type MeetingRecord = z.infer<typeof schemas.meetingRecord>;
export type DownloadRequest = z.infer<typeof schemas.downloadRequest>;
export type DownloadTicket = z.infer<typeof schemas.downloadTicket>;
/** A request for a file that is written for the occasion. */
export type Export = Exclude<DownloadRequest, { kind: 'file' }>;
export type TranscriptExport = Extract<Export, { language: LanguageCode }>;
export type Subject = Pick<MeetingRecord, 'title' | 'languages' | 'createdAt' | 'startedAt'>;

/** Long enough to take the address to another browser. */
export const TICKET_MINUTES = 10;

const MIME_TYPES = { html: 'text/html', txt: 'text/plain', vtt: 'text/vtt', note: 'text/plain' };

const startOf = ({ startedAt, createdAt }: Subject) => new Date(startedAt ?? createdAt);

export const wordsOf = ({ words }: Export): Words => ({ ...ENGLISH_WORDS, ...words });

/** The BCP-47 tag of a language as this export writes it. */
export const tagOf = (language: string, { traditionalChinese }: Export): string =>
  language === 'zh' && traditionalChinese ? 'zh-Hant' : language;

/** The languages of a whole record, the reader's first. */
export const columnsOf = ({ languages }: Subject, { language }: TranscriptExport): LanguageCode[] => [
  ...languages.filter((code) => code === language),
  ...languages.filter((code) => code !== language),
];

export const startText = (meeting: Subject, { locale, timeZone }: Export): string =>
  startOf(meeting).toLocaleString(locale, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });

export function describeExport(meeting: Subject, request: Export): { name: string; mimeType: string } {
  const nameOf = (title: string, ending: string) =>
    transcriptFileName(title, startOf(meeting), ending, request.timeZone);
  const mimeType = MIME_TYPES[request.kind];
  // In front, since a long title is cut short.
  if (request.kind === 'note') return { name: nameOf(`${wordsOf(request).note} - ${meeting.title}`, 'txt'), mimeType };
  const languages = request.kind === 'html' ? columnsOf(meeting, request) : [request.language];
  const tags = languages.map((language) => tagOf(language, request));
  return { name: nameOf(meeting.title, `${tags.join('+')}.${request.kind}`), mimeType };
}

export type Spoken = Pick<Transcript, 'lines' | 'convertChinese'> & {
  names: ReadonlyMap<string, string>;
  transcribing: boolean;
};

/** The parts of a transcript as text or WebVTT. The server writes it, or the app while it can't reach the server. */
export function transcriptParts(meeting: Subject, request: TranscriptExport, spoken: Spoken): Iterable<string> {
  const words = wordsOf(request);
  return (request.kind === 'vtt' ? vttParts : textParts)({
    ...spoken,
    heading: [meeting.title, startText(meeting, request)],
    language: request.language,
    nameOf: (id) => spoken.names.get(id) ?? words.someone,
    marks: marksOf(words),
    unfinishedNote: spoken.transcribing ? words.unfinished : undefined,
  });
}
