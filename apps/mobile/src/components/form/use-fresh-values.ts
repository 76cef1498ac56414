import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent } from 'react';

export const changedFields = <Values extends FormikValues>(values: Values, from: Values): (keyof Values)[] =>
  Object.keys(values).filter((field) => JSON.stringify(values[field]) !== JSON.stringify(from[field]));

export const only = <Values extends object>(values: Values, fields: readonly (keyof Values)[]): Partial<Values> =>
  Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Values>;

/** Formik's own type is so deep, for values of any shape, that the linter overflows its stack. */
interface Form<Values> {
  values: Values;
  initialValues: Values;
  isSubmitting: boolean;
  submitCount: number;
  touched: object;
  status?: unknown;
  resetForm(state: object): void;
  setValues(values: Values): unknown;
}

/** Shows what is saved, as it changes, in every field that the person has left alone. Their own changes stay. */
export function useFreshValues<Values extends FormikValues>(form: Form<Values>, saved: Values): void {
  const isStale = changedFields(saved, form.initialValues).length > 0 && !form.isSubmitting;
  const refresh = useEffectEvent(() => {
    const { values, initialValues, touched, submitCount, status } = form;
    form.resetForm({ values: saved, touched, submitCount, status });
    form.setValues({ ...saved, ...only(values, changedFields(values, initialValues)) });
  });
  useEffect(() => {
    if (isStale) refresh();
  }, [isStale]);
}
