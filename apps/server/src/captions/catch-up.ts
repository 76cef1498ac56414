import type { CaptionLine, LanguageCode } from '@mvm/protocol';
import type { Captioner } from './captioner/captioner.ts';
import type { Delivery } from './delivery.ts';
import type { Transcript } from './transcript.ts';

/** Translating more of the past than this would hold up what is being said now. */
export const TRANSLATED_BACK_LINES = 50;

interface Parts {
  transcript: Transcript;
  captioner: Captioner;
  delivery: Delivery;
}

/** Finishes lines that lack a language, as after a crash or an edit: recent ones are translated, and older ones marked. */
export async function catchUpHistory(meetingId: string, languages: LanguageCode[], parts: Parts): Promise<void> {
  const { transcript, captioner, delivery } = parts;
  await delivery.flush(meetingId);
  const lines = new Map<string, CaptionLine>();
  for (let page = { cursor: 0, more: true }; page.more;) {
    const next = (page = await transcript.page(meetingId, page.cursor, null));
    for (const line of next.lines) lines.set(line.id, line);
  }
  const lacking = ({ sourceLanguage, translations, untranslated }: CaptionLine) =>
    languages.filter((code) => code !== sourceLanguage && !(code in translations) && !untranslated?.includes(code));

  [...lines.values()]
    .filter((line) => !line.uncertain && !line.withdrawn && lacking(line).length > 0)
    .sort((a, b) => b.offsetMs - a.offsetMs)
    .forEach((line, age) => {
      if (age < TRANSLATED_BACK_LINES) captioner.retranslate(line);
      else delivery.send({ ...line, untranslated: [...(line.untranslated ?? []), ...lacking(line)] });
    });
}
