import { LENGTHS, MAX_TERMS, singleLine, type LanguageCode } from '@mvm/protocol';
import { addTerms, readTable, termsOf, type Role, type TermsProblem } from '@mvm/protocol/terms';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isBlank, type useTermsForm } from './use-terms-form';

/** Enough of a faulty cell to find it by. */
const QUOTED_CHARACTERS = 30;

function excerpt(value: string): string {
  const characters = Array.from(value);
  return characters.length > QUOTED_CHARACTERS ? `${characters.slice(0, QUOTED_CHARACTERS).join('')}…` : value;
}

export type Paste = NonNullable<ReturnType<typeof usePaste>>;

/** What the box would add to the list, as the host has corrected the guess. Undefined while the box is empty. */
export function usePaste(form: ReturnType<typeof useTermsForm>, languages: readonly LanguageCode[]) {
  const { t } = useTranslation('terms');
  const { pasted, terms: listed } = form.values;
  // An answer outlasts the mending of a line further down, but says nothing of a list that starts otherwise.
  const [start] = pasted.trim().split('\n', 1);
  const [header, setHeader] = useState<{ start?: string; is: boolean }>();
  const [chosen, setChosen] = useState<{ shape: string; roles: Record<number, Role> }>();
  const isHeader = header?.start === start ? header?.is : undefined;
  const guess = useMemo(() => readTable(pasted, languages, isHeader), [pasted, languages, isHeader]);
  if (!singleLine(pasted)) return undefined;

  const shape = JSON.stringify([start, guess.columns.map(({ role }) => role)]);
  const roles = chosen?.shape === shape ? chosen.roles : {};
  const table = { ...guess, columns: guess.columns.map((column, i) => ({ ...column, role: roles[i] ?? column.role })) };
  const read = termsOf(table);
  const { terms, added, skipped } = addTerms(
    listed.filter((term) => !isBlank(term)),
    read.ok ? read.terms : [],
  );
  const describe = ({ reason, line, value }: TermsProblem) =>
    t(`termsProblem.${reason}`, {
      line,
      value: excerpt(value),
      max: reason === 'too_long' ? LENGTHS.term.max : MAX_TERMS,
    });
  const overLimit = terms.length > MAX_TERMS ? t('termsProblem.over_limit', { max: MAX_TERMS }) : undefined;

  function finish(list: typeof terms) {
    setHeader(undefined);
    setChosen(undefined);
    void form.setValues({ terms: list, pasted: '' });
  }

  return {
    table,
    added,
    skipped,
    problem: read.ok ? overLimit : describe(read),
    isAsking: !read.ok && read.reason === 'unknown',
    setHeader: (is: boolean) => setHeader({ start, is }),
    setRole: (column: number, role: Role) => setChosen({ shape, roles: { ...roles, [column]: role } }),
    add: () => finish(terms),
    clear: () => finish(listed),
  };
}
