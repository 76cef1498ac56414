import { toSimplified } from '@mvm/captions';
import { type CaptionLine, type LanguageCode, UNDETERMINED } from '@mvm/protocol';
import { languagesByScript } from '@mvm/protocol/writing';
import { languageIfAmong } from '../chat/language.ts';
import { inMainScript } from '../chat/main-script.ts';

/** Retyping a line in another script says that its language was misheard too. A "?" line is judged as typed text is. */
export async function languageOfCorrection(
  { sourceLanguage }: CaptionLine,
  text: string,
  languages: LanguageCode[],
  speakerReads: LanguageCode,
): Promise<CaptionLine['sourceLanguage']> {
  if (sourceLanguage === UNDETERMINED) return (await languageIfAmong(text, languages, speakerReads)) ?? UNDETERMINED;
  const words = inMainScript(text.normalize('NFKC'), sourceLanguage);
  const [fitting, ...others] = languagesByScript(words, [...new Set([sourceLanguage, ...languages])]);
  return fitting && others.length === 0 ? fitting : sourceLanguage;
}

/** The additions' ids stay, so that their late versions are known for what they are. */
function withoutWords({ untranslated, corrected, additions, ...rest }: CaptionLine): CaptionLine {
  const emptied = additions && { additions: additions.map((addition) => ({ ...addition, sourceText: '' })) };
  return { ...rest, ...emptied, sourceText: '', translations: {} };
}

export function corrected(line: CaptionLine, text: string, sourceLanguage: CaptionLine['sourceLanguage']): CaptionLine {
  // Chinese travels in one script, which each viewer's device turns into their own.
  const sourceText = sourceLanguage === 'zh' ? toSimplified(text) : text;
  const uncertain = sourceLanguage === UNDETERMINED;
  return { ...withoutWords(line), sourceLanguage, sourceText, uncertain, corrected: true };
}

export const withdrawn = (line: CaptionLine): CaptionLine => ({ ...withoutWords(line), withdrawn: true });

export const isRevised = (line: CaptionLine | undefined): boolean => Boolean(line?.corrected ?? line?.withdrawn);

/** Whether the captioner's version is of words that the speaker has since added to, replaced or withdrawn. */
export function isOutdated(version: CaptionLine, stored: CaptionLine | undefined): boolean {
  if (stored?.withdrawn || (stored?.corrected && !version.corrected)) return true;
  return Boolean(stored?.corrected ?? stored?.additions) && version.sourceText !== stored?.sourceText;
}
