import type { Engine } from '@mvm/captions';
import { type CaptionLine, UNDETERMINED } from '@mvm/protocol';
import type { CaptionJob } from './captioner.ts';

/** Translates a final line into the meeting's languages that it lacks, and reports it again as each is ready or given up. */
export async function retranslate(
  engine: Engine,
  original: CaptionLine,
  { meetingId, languages, readLanguages, terms }: CaptionJob,
  report: (line: CaptionLine) => void,
): Promise<void> {
  const { sourceLanguage: from, sourceText: text } = original;
  if (from === UNDETERMINED) return;
  let line = original;
  for (const to of new Set([...readLanguages, ...languages])) {
    if (to === from || to in line.translations || line.untranslated?.includes(to)) continue;
    const translation = await engine.translate({ text, from, to, terms }, meetingId).catch(() => undefined);
    line =
      translation === undefined
        ? { ...line, untranslated: [...(line.untranslated ?? []), to] }
        : { ...line, translations: { ...line.translations, [to]: translation } };
    report(line);
  }
}
