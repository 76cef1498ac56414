import { toTraditional } from '@mvm/captions';
import { LANGUAGE_CODES, type LanguageCode, MAX_MEETING_LANGUAGES } from '@mvm/protocol';
import { languageNamed } from '@mvm/protocol/writing';
import { BadSetting } from '../../platform/setting-readers.ts';

export interface Reader {
  languages: LanguageCode[];
  /** The one language that a transcript gives beside the original. */
  language: LanguageCode;
  convertChinese?: (text: string) => string;
}

function languageOf(name: string): LanguageCode {
  const language = languageNamed(name);
  if (!language) throw new BadSetting(`"${name}" is not a caption language. Choose from ${LANGUAGE_CODES.join(', ')}.`);
  return language;
}

function converterFor(name = ''): Reader['convertChinese'] {
  if (/[-_]hans/i.test(name)) return undefined;
  if (/[-_](hk|mo)\b/i.test(name)) return toTraditional('hk');
  return /[-_](tw|hant)|繁|traditional/i.test(name) ? toTraditional('tw') : undefined;
}

/** A space parts two names, unless it is inside one such as Tiếng Việt. */
const namesIn = (list: string) =>
  (list.normalize('NFKC').match(/[^,;、،+/]+/g) ?? []).flatMap((part) =>
    languageNamed(part) ? part.trim() : (part.match(/\S+/g) ?? []),
  );

export function parseLanguages(list: string): [LanguageCode, ...LanguageCode[]] {
  const [first, ...others] = new Set(namesIn(list).map(languageOf));
  if (!first || others.length >= MAX_MEETING_LANGUAGES) {
    throw new BadSetting(`Name 1 to ${MAX_MEETING_LANGUAGES} languages, as in --languages en,ja,zh.`);
  }
  return [first, ...others];
}

/** Reads `--languages` and `--read`. */
export function parseReader(list: string, read?: string): Reader {
  const languages = parseLanguages(list);
  const language = read === undefined ? languages[0] : languageOf(read);
  if (!languages.includes(language))
    throw new BadSetting(`--read must be one of --languages: ${languages.join(', ')}.`);
  // A bare "zh" names no script, and leaves the choice to the other flag.
  const withScript = [read ?? '', ...namesIn(list)].find(
    (name) => languageNamed(name) === 'zh' && /[-_体體]|traditional|simplified/i.test(name),
  );
  return { languages, language, convertChinese: converterFor(withScript) };
}
