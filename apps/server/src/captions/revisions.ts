import { toSimplified } from '@mvm/captions';
import { type CaptionLine, type LanguageCode, languagesByScript, UNDETERMINED } from '@mvm/protocol';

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

/** Whether the captioner's version is of words that the speaker has since replaced or withdrawn. */
export function isOutdated(version: CaptionLine, stored: CaptionLine | undefined): boolean {
  if (stored?.withdrawn) return true;
  return stored?.corrected === true && (!version.corrected || version.sourceText !== stored.sourceText);
}
