import { toSimplified } from '@mvm/captions';
import { type CaptionLine, type LanguageCode, languagesByScript, UNDETERMINED } from '@mvm/protocol';
import type { Platform } from '../platform/platform.ts';

/** Retyping a line in another script says that its language was misheard too. A "?" line stays one. */
function languageOfCorrection({ sourceLanguage }: CaptionLine, text: string, languages: LanguageCode[]) {
  if (sourceLanguage === UNDETERMINED) return sourceLanguage;
  const [fitting, ...others] = languagesByScript(text, [...new Set([sourceLanguage, ...languages])]);
  return fitting && others.length === 0 ? fitting : sourceLanguage;
}

export function corrected(line: CaptionLine, text: string, languages: LanguageCode[]): CaptionLine {
  const { untranslated, ...rest } = line;
  const sourceLanguage = languageOfCorrection(line, text, languages);
  // Chinese travels in one script, which each viewer's device turns into their own.
  const sourceText = sourceLanguage === 'zh' ? toSimplified(text) : text;
  return { ...rest, sourceLanguage, sourceText, translations: {}, corrected: true };
}

export function withdrawn({ untranslated, corrected, ...rest }: CaptionLine): CaptionLine {
  return { ...rest, sourceText: '', translations: {}, withdrawn: true };
}

/** The lines of live meetings that their speakers have changed, while the captioner may still be at work on the old words. */
export class Revisions {
  private readonly byMeeting = new Map<string, Map<string, CaptionLine>>();

  constructor({ bus }: Platform) {
    bus.on('captions.finished', (meetingId) => this.byMeeting.delete(meetingId));
  }

  note(line: CaptionLine): void {
    const lines = this.byMeeting.get(line.meetingId) ?? new Map<string, CaptionLine>();
    this.byMeeting.set(line.meetingId, lines.set(line.id, line));
  }

  /** Whether the captioner's version is of words that the speaker has since replaced or withdrawn. */
  outdates(version: CaptionLine): boolean {
    const latest = this.byMeeting.get(version.meetingId)?.get(version.id);
    if (!latest) return false;
    return latest.withdrawn ?? (!version.corrected || version.sourceText !== latest.sourceText);
  }
}
