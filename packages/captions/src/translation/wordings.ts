import { type LanguageCode, LANGUAGES, type Term } from '@mvm/protocol';
import { toSimplified } from '../chinese-script.ts';
import type { Job, Wording } from './engine.ts';
import { folded, searchIn, type Span } from './occurrences.ts';

const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
/** Models copy a short unknown acronym into any language. */
const STAND_INS = ['QXA', 'QXB', 'QXC', 'QXD', 'QXE', 'QXF'];

/** Recognised Chinese is Simplified, and takes the reader's script last. */
const inScriptOf = (language: LanguageCode, text: string) => (language === 'zh' ? toSimplified(text) : text);

/** A term doesn't say which language its own text is in, so that is judged by its script. */
function formIn(language: LanguageCode, { text, translations }: Term, isSaidAsListed: boolean): string | undefined {
  if (Object.keys(translations).length === 0) return text;
  const isOwn = !isSaidAsListed && LANGUAGES[language].script.test(text) && (language === 'ja' || !KANA.test(text));
  const form = translations[language] ?? (isOwn ? text : undefined);
  return form && inScriptOf(language, form);
}

/** Where each wording is said, in order. Of two that overlap, the longer counts. */
function placed(text: string, wordings: readonly Wording[]): (Span & { wording: Wording })[] {
  const find = searchIn(text);
  const taken: (Span & { wording: Wording })[] = [];
  for (const wording of wordings.toSorted((a, b) => b.said.length - a.said.length)) {
    for (const { start, end } of find(wording.said)) {
      if (taken.every((other) => other.end <= start || end <= other.start)) taken.push({ start, end, wording });
    }
  }
  return taken.sort((a, b) => a.start - b.start);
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
  const found = new Set(placed(text, all).map(({ wording }) => wording));
  return found.size > 0 ? [...found] : undefined;
}

function rewrite(text: string, wordings: readonly Wording[], write: (wording: Wording) => string): string {
  return placed(text, wordings).reduceRight(
    (rest, { start, end, wording }) => rest.slice(0, start) + write(wording) + rest.slice(end),
    text,
  );
}

/** The source with the wanted wordings already in it, which any model tends to carry over. */
export const prefilled = ({ text, wordings }: Job): string =>
  wordings ? rewrite(text, wordings, ({ wanted }) => wanted) : text;

/** The job's text and an answer, each without its terms. */
export function withoutTerms({ text, wordings }: Job, answer: string): [text: string, answer: string] {
  if (!wordings) return [text, answer];
  const written = wordings.map(({ wanted }) => ({ said: wanted, wanted }));
  return [rewrite(text, wordings, () => ' '), rewrite(answer, written, () => ' ')];
}

/** An ending may be added, as for a plural. */
export const hasWordings = ({ wordings = [] }: Job, answer: string): boolean =>
  wordings.every(({ wanted }) => folded(answer).includes(folded(wanted)));

/** The job's text with a stand-in for each term, and a way back from its translation, if every stand-in survived. */
export function masked({ text, wordings = [] }: Job) {
  const chosen = wordings.slice(0, STAND_INS.length);
  const swaps = chosen.map(({ wanted }, index) => ({ said: STAND_INS[index] ?? '', wanted }));
  return {
    text: rewrite(text, chosen, (wording) => STAND_INS[chosen.indexOf(wording)] ?? ''),
    unmask: (answer: string): string | undefined => {
      const restored = rewrite(answer, swaps, ({ wanted }) => wanted);
      const isWhole = swaps.every(({ said }) => answer.includes(said) && !restored.includes(said));
      return isWhole ? restored : undefined;
    },
  };
}
