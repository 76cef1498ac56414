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

function lackedBy(line: CaptionLine, languages: LanguageCode[]): LanguageCode[] {
  const { sourceLanguage, translations, untranslated } = line;
  if (line.uncertain || line.withdrawn) return [];
  return languages.filter(
    (code) => code !== sourceLanguage && !(code in translations) && !untranslated?.includes(code),
  );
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

  const unfinished = [...lines.values()]
    .filter((line) => lackedBy(line, languages).length > 0)
    .sort((a, b) => b.offsetMs - a.offsetMs);
  for (const line of unfinished.slice(0, TRANSLATED_BACK_LINES)) captioner.retranslate(line);
  const olderIds = unfinished.slice(TRANSLATED_BACK_LINES).map(({ id }) => id);
  delivery.amendGradually(meetingId, olderIds, (line) => {
    const lacked = lackedBy(line, languages);
    return lacked.length > 0 ? { ...line, untranslated: [...(line.untranslated ?? []), ...lacked] } : undefined;
  });
}
