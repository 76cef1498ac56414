import { replaced, type Span, verbatimIn } from '@mvm/protocol/verbatim';
import { quantitiesIn } from './amounts/read.ts';
import { type Edit, rewritten, writtenIn } from './amounts/write.ts';
import type { Job } from './engine.ts';
import { apart, spansOf } from './occurrences.ts';
import {
  figuresFor,
  GARBLED_STAND_IN,
  LIKE_STAND_IN,
  STAND_IN,
  standIn,
  withoutQuotes,
  withPlainStandIns,
} from './stand-ins.ts';
import { placed } from './wordings.ts';

/** What is hidden from the model, besides code, addresses and file names. */
export interface Hiding {
  terms: boolean;
  amounts: boolean;
  /** Whether stand-ins of letters get quotation marks. These help a weak model keep them, and cost it some fluency. */
  inQuotes: boolean;
}

export interface Masked {
  job: Job;
  /** Undefined if a stand-in was lost, doubled, changed or made up. */
  unmask: (answer: string) => string | undefined;
}

const LATIN_OR_DIGIT = /[\p{sc=Latin}\d]/u;
/** The "more than" inside 30多万. */
const MORE = /[多余餘]/;

/** In a list such as "1万,2万", two figures would read as one number. */
const parted = (text: string, figures: number[]) =>
  text.replace(/(?<=(\d+))[, ](?=(\d+))/g, (mark, before: string, after: string) =>
    figures.includes(Number(before)) || figures.includes(Number(after)) ? ', ' : mark,
  );

const textOf = ({ text }: Edit) => text;

/**
 * The job with a stand-in for each part whose translation is already known. Which stand-in a part gets depends on the
 * text and the target alone, so that all who need a sentence in English ask the same question.
 */
export function masked(job: Job, hiding: Hiding): Masked {
  const { text, from, to, wordings = [] } = job;
  const quantities = quantitiesIn(text, from);
  const unused = figuresFor(to).filter((it) => !quantities.some(({ value, parts }) => [value, ...parts].includes(it)));
  const letters = new Map<string, string>();
  const figures = new Map<number, number>();
  const given: (string | number)[] = [];

  function lettered({ start, end }: Span, wanted = text.slice(start, end)): Edit {
    const name = letters.get(wanted) ?? standIn(letters.size);
    letters.set(wanted, name);
    given.push(name);
    const spaceAt = (index: number) => (LATIN_OR_DIGIT.test(text[index] ?? '') ? ' ' : '');
    return { start, end, text: spaceAt(start - 1) + (hiding.inQuotes ? `"${name}"` : name) + spaceAt(end) };
  }

  function figured(span: Span, value: number): Edit {
    const figure = figures.get(value) ?? unused[figures.size];
    if (!figure) return lettered(span, writtenIn(to, value));
    figures.set(value, figure);
    given.push(figure);
    const more = MORE.exec(text.slice(span.start, span.end))?.[0] ?? '';
    return rewritten(text, span, `${figure}${more}${/\d/.test(text.charAt(span.end)) ? ' ' : ''}`, from);
  }

  const edits = apart<Span & { edit: () => Edit | Edit[] }>([
    ...verbatimIn(text).map((span) => ({ ...span, edit: () => lettered(span) })),
    ...placed(text, wordings, from).map((it) => ({
      ...it,
      edit: () => (hiding.terms ? lettered(it, it.wording.wanted) : []),
    })),
    // What looks like a stand-in gets one too, so that every stand-in in an answer is ours.
    ...spansOf(LIKE_STAND_IN, text).map((span) => ({ ...span, edit: () => lettered(span) })),
    ...quantities
      .filter((it) => hiding.amounts && it.isLarge)
      .map((it) => ({ ...it, edit: () => figured(it, it.value) })),
  ]).flatMap(({ edit }) => edit());
  if (edits.length === 0) return { job, unmask: (answer) => answer };

  /** An earlier translation as the model would have written it, so that it still serves as a draft. */
  function mask(translation: string): string {
    const words = placed(
      translation,
      Array.from(letters, ([said, wanted]) => ({ said, wanted })),
    ).map((it) => ({ ...it, text: it.wording.wanted }));
    const numbers = quantitiesIn(translation, to).flatMap((it) => {
      const figure = figures.get(it.value);
      return figure ? [rewritten(translation, it, String(figure), to)] : [];
    });
    return replaced(translation, apart<Edit>([...words, ...numbers]), textOf);
  }

  function unmask(written: string): string | undefined {
    if (GARBLED_STAND_IN.test(written) && !GARBLED_STAND_IN.test(text)) return undefined;
    const plain = withPlainStandIns(written);
    const answer = hiding.inQuotes ? withoutQuotes(plain) : plain;
    const values = new Map(Array.from(figures, ([value, figure]) => [figure, value]));
    const words = new Map(Array.from(letters, ([wanted, name]) => [name, wanted]));
    const numbers = quantitiesIn(answer, to).filter(({ value }) => values.has(value));
    const returned = [...(answer.match(STAND_IN) ?? []), ...numbers.map(({ value }) => value)];
    if (returned.sort().join() !== given.toSorted().join()) return undefined;
    const amounts = numbers.map((it) => rewritten(answer, it, writtenIn(to, values.get(it.value) ?? it.value), to));
    return replaced(answer, amounts, textOf).replace(STAND_IN, (name) => words.get(name) ?? name);
  }

  const { draft, shown } = job;
  return {
    job: {
      ...job,
      text: parted(replaced(text, edits, textOf), [...figures.values()]),
      ...(hiding.terms && { wordings: undefined }),
      ...(draft && { draft: mask(draft) }),
      ...(shown && { shown: mask(shown) }),
    },
    unmask,
  };
}
