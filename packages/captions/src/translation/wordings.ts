import { type LanguageCode, LANGUAGES, type Term } from '@mvm/protocol';
import { replaced, type Span, verbatimIn } from '@mvm/protocol/verbatim';
import { folded } from '@mvm/protocol/writing';
import { toSimplified } from '../chinese-script.ts';
import type { Job, Wording } from './engine.ts';
import { apart, searchIn } from './occurrences.ts';

const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

/** Models mix the two Chinese scripts, and each reader's device converts from Simplified. */
export const inScriptOf = (language: LanguageCode, text: string): string =>
  language === 'zh' ? toSimplified(text) : text;

/** A term doesn't say which language its own text is in, so that is judged by its script. */
function formIn(language: LanguageCode, { text, translations }: Term, isSaidAsListed: boolean): string | undefined {
  if (Object.keys(translations).length === 0) return inScriptOf(language, text);
  const isOwn = !isSaidAsListed && LANGUAGES[language].script.test(text) && (language === 'ja' || !KANA.test(text));
  const form = translations[language] ?? (isOwn ? text : undefined);
  return form && inScriptOf(language, form);
}

/** Where each wording is said, in order. Of two that overlap, the longer counts. */
export function placed(
  text: string,
  wordings: readonly Wording[],
  language?: LanguageCode,
): (Span & { wording: Wording })[] {
  if (wordings.length === 0) return [];
  const find = searchIn(text, language);
  const longestFirst = wordings.toSorted((a, b) => b.said.length - a.said.length);
  return apart(longestFirst.flatMap((wording) => find(wording.said).map((span) => ({ ...span, wording }))));
}

/** Those that the text says, outside its file names and addresses. Undefined when it says none. */
function saidIn(text: string, wordings: readonly Wording[], language: LanguageCode): Wording[] | undefined {
  const spans = apart<Span & { wording?: Wording }>([...verbatimIn(text), ...placed(text, wordings, language)]);
  const found = new Set(spans.flatMap(({ wording }) => wording ?? []));
  return found.size > 0 ? [...found] : undefined;
}

/** What the terms ask of this sentence. Undefined when it holds none of them. */
export function wordingsFor({ text, from, to }: Job, terms: readonly Term[]): Wording[] | undefined {
  if (terms.length === 0) return undefined;
  const all = terms.flatMap((term) => {
    const spoken = term.translations[from];
    // Speakers also borrow a term as it is listed.
    return [...(spoken ? [spoken] : []), term.text].flatMap((form) => {
      const wanted = formIn(to, term, !spoken);
      return wanted ? [{ said: inScriptOf(from, form), wanted, english: formIn('en', term, !spoken) }] : [];
    });
  });
  return saidIn(text, all, from);
}

/** The wordings of the two steps through English. The first's are those of the sentence's English readers, and any that they lack. */
export function throughEnglish(job: Job, terms: readonly Term[]): [Wording[] | undefined, Wording[] | undefined] {
  const all = [...(wordingsFor({ ...job, to: 'en' }, terms) ?? []), ...(job.wordings ?? [])];
  const first = all.map(({ said, wanted, english = wanted }) => ({ said, wanted: english }));
  const second = job.wordings?.map(({ wanted, english = wanted }) => ({ said: english, wanted }));
  return [saidIn(job.text, first, job.from), second];
}

const rewrite = (
  text: string,
  language: LanguageCode,
  wordings: readonly Wording[],
  write: (wording: Wording) => string,
) => replaced(text, placed(text, wordings, language), ({ wording }) => write(wording));

/** The source with the wanted wordings already in it, which any model tends to carry over. */
export const prefilled = ({ text, from, wordings }: Job): string =>
  wordings ? rewrite(text, from, wordings, ({ wanted }) => wanted) : text;

/** The job's text and an answer, each without its terms. */
export function withoutTerms({ text, from, to, wordings }: Job, answer: string): [text: string, answer: string] {
  if (!wordings) return [text, answer];
  const written = wordings.map(({ wanted }) => ({ said: wanted, wanted }));
  return [rewrite(text, from, wordings, () => ' '), rewrite(answer, to, written, () => ' ')];
}

/** An ending may be added, as for a plural, or changed for a case. */
export const hasWordings = ({ to, wordings = [] }: Job, answer: string): boolean =>
  wordings.every(({ wanted }) => folded(answer).includes(folded(wanted)) || searchIn(answer, to)(wanted).length > 0);
