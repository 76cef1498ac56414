import { LENGTHS, MAX_TERMS, type Meeting, type Term } from '@mvm/protocol';
import { formatTerms, parseTerms, type TermsProblem } from '@mvm/protocol/terms';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '@/components/form';
import { saveTerms } from './terms';

/** Enough of a faulty cell to find it by. */
const QUOTED_CHARACTERS = 30;

function excerpt(value: string): string {
  const characters = Array.from(value);
  return characters.length > QUOTED_CHARACTERS ? `${characters.slice(0, QUOTED_CHARACTERS).join('')}…` : value;
}

export function useTermsForm({ id, languages }: Meeting, saved: readonly Term[], onSaved: () => void) {
  const { t } = useTranslation('captions');
  const [initialValues] = useState(() => ({ text: formatTerms(saved, languages) }));
  const describe = ({ reason, line, value }: TermsProblem) =>
    // A key that ends in `_many` would be taken for a plural form.
    reason === 'too_many'
      ? t('termsProblem.overLimit', { line, max: MAX_TERMS })
      : t(`termsProblem.${reason}`, { line, value: excerpt(value), max: LENGTHS.term.max });

  const form = useForm({
    initialValues,
    // A pasted list is judged at once, without waiting for the field to be left.
    initialTouched: { text: true },
    validate: ({ text }) => {
      const parsed = parseTerms(text, languages);
      return parsed.ok ? {} : { text: describe(parsed) };
    },
    onSubmit: async ({ text }) => {
      const parsed = parseTerms(text, languages);
      if (!parsed.ok) return;
      await saveTerms(id, { terms: parsed.terms });
      onSaved();
    },
  });
  const { text } = form.values;
  const parsed = useMemo(() => parseTerms(text, languages), [text, languages]);
  return { form, understood: parsed.ok ? parsed.terms : [] };
}
