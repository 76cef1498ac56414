import type { CaptionLine, LanguageCode } from '@mvm/protocol';
import type { Captioner } from './captioner/captioner.ts';
import type { Transcript } from './transcript.ts';

/** Translating more of the past than this would hold up what is being said now. */
export const TRANSLATED_BACK_LINES = 50;

interface Parts {
  transcript: Transcript;
  captioner: Captioner;
  send: (line: CaptionLine) => void;
}

/** Brings history up to languages added during the meeting: recent lines are translated, and older ones marked. */
export async function catchUpHistory(meetingId: string, added: LanguageCode[], parts: Parts): Promise<void> {
  const { transcript, captioner, send } = parts;
  const lines = new Map<string, CaptionLine>();
  for (let page = { cursor: 0, more: true }; page.more;) {
    const next = (page = await transcript.page(meetingId, page.cursor, null));
    for (const line of next.lines) lines.set(line.id, line);
  }
  const lacking = ({ sourceLanguage, translations, untranslated }: CaptionLine) =>
    added.filter((code) => code !== sourceLanguage && !(code in translations) && !untranslated?.includes(code));

  [...lines.values()]
    .filter((line) => !line.uncertain && !line.withdrawn && lacking(line).length > 0)
    .sort((a, b) => b.offsetMs - a.offsetMs)
    .forEach((line, age) => {
      if (age < TRANSLATED_BACK_LINES) captioner.retranslate(line);
      else send({ ...line, untranslated: [...(line.untranslated ?? []), ...lacking(line)] });
    });
}
