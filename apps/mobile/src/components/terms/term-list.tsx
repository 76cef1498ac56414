import { MAX_TERMS, type LanguageCode, type Term } from '@mvm/protocol';
import { useFormikContext } from 'formik';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { isBlank, type TermsValues } from '@/features/terms/use-terms-form';
import { TermEditor } from './term-editor';
import { TermRow } from './term-row';

/** The rows of the form, of which one at a time is open for editing. */
export function TermList({ languages }: { languages: readonly LanguageCode[] }) {
  const { t } = useTranslation('terms');
  const { values, errors, submitCount, setValues } = useFormikContext<TermsValues>();
  const { terms } = values;
  // With the list's length, since a row that comes or goes moves the others.
  const [open, setOpen] = useState<{ index: number; of: number }>();
  const count = terms.length;
  const edit = useCallback((index: number) => setOpen({ index, of: count }), [count]);
  const problemOf = (index: number) => {
    const { text, translations = {} } = (errors.terms?.[index] ?? {}) as Partial<Term>;
    return text ?? Object.values(translations)[0];
  };
  // A refused Save opens the first faulty row, which brings it into view.
  const [submits, setSubmits] = useState(submitCount);
  if (submits !== submitCount) {
    setSubmits(submitCount);
    edit(terms.findIndex((_, index) => problemOf(index)));
  }
  const remove = useCallback(
    (index: number) => {
      setOpen(undefined);
      void setValues((now) => ({ ...now, terms: now.terms.filter((_, i) => i !== index) }));
    },
    [setValues],
  );
  function add() {
    const rows = [{ text: '', translations: {} }, ...terms.filter((term) => !isBlank(term))];
    void setValues({ ...values, terms: rows });
    setOpen({ index: 0, of: rows.length });
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{t('terms.list', { number: count, max: MAX_TERMS })}</Text>
        <Button
          compact
          variant="outline"
          icon="add"
          label={t('terms.addRow')}
          disabled={count >= MAX_TERMS}
          onPress={add}
        />
      </View>
      {count === 0 ? (
        <Text variant="original" color="muted">
          {t('terms.empty')}
        </Text>
      ) : (
        <Card role="list" className="overflow-hidden" style={{ padding: 0 }}>
          {terms.map((term, index) =>
            (open?.index === index && open.of === count) || !term.text.trim() ? (
              <TermEditor
                key={count - index}
                {...{ term, index, languages }}
                onFocus={() => edit(index)}
                onDone={() => (isBlank(term) ? remove(index) : setOpen(undefined))}
              />
            ) : (
              <TermRow
                key={count - index}
                term={term}
                index={index}
                problem={problemOf(index)}
                onEdit={edit}
                onRemove={remove}
              />
            ),
          )}
        </Card>
      )}
    </View>
  );
}
