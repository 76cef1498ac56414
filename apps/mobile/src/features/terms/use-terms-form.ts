import { fitsLength, LENGTHS, singleLine, type Term } from '@mvm/protocol';
import { setIn, type FormikErrors } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '@/components/form';
import { saveTerms } from './terms';

export interface TermsValues {
  terms: Term[];
  /** What is in the box, and not yet in the list. */
  pasted: string;
}

function tidy({ text, translations }: Term): Term {
  const filled = Object.entries(translations).filter(([, typed]) => singleLine(typed));
  return {
    text: singleLine(text),
    translations: Object.fromEntries(filled.map(([code, typed]) => [code, singleLine(typed)])),
  };
}

export const isBlank = ({ text, translations }: Term) => !singleLine([text, ...Object.values(translations)].join(''));

export function useTermsForm(meetingId: string, saved: readonly Term[], onSaved: () => void) {
  const { t } = useTranslation(['terms', 'app']);
  const [initialValues] = useState<TermsValues>({ terms: [...saved], pasted: '' });

  function validate({ terms }: TermsValues) {
    let errors: FormikErrors<TermsValues> = {};
    const report = (path: string, message: string) => (errors = setIn(errors, path, message) as typeof errors);
    const tooLong = t('app:form.tooLong', { count: LENGTHS.term.max });
    const rows = terms.map(tidy);
    for (const [index, row] of rows.entries()) {
      if (isBlank(row)) continue;
      const path = `terms.${index}`;
      if (!fitsLength(row.text, LENGTHS.term)) report(`${path}.text`, row.text ? tooLong : t('app:form.required'));
      else if (rows.some((other) => other !== row && other.text === row.text)) report(`${path}.text`, t('terms.twice'));
      for (const [code, text] of Object.entries(row.translations)) {
        if (!fitsLength(text, LENGTHS.term)) report(`${path}.translations.${code}`, tooLong);
      }
    }
    return errors;
  }

  return useForm({
    initialValues,
    validate,
    onSubmit: async ({ terms }) => {
      await saveTerms(meetingId, { terms: terms.filter((term) => !isBlank(term)).map(tidy) });
      onSaved();
    },
  });
}
