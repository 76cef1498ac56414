import { useFormik, useFormikContext, type FormikConfig, type FormikValues } from 'formik';
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { failureCode, type FailureCode } from '@/services/api';

export { FormikProvider as Form } from 'formik';

type Config<Values> = Omit<FormikConfig<Values>, 'onSubmit'> & {
  onSubmit: (values: Values) => void | Promise<void>;
  /** Refusals that belong beside a field. */
  fieldOfFailure?: Partial<Record<FailureCode, string>>;
};

/** Formik, where a submit that throws keeps what was typed and leaves its reason for `FormError`. */
export function useForm<Values extends FormikValues>({ onSubmit, fieldOfFailure, ...config }: Config<Values>) {
  const { t, i18n } = useTranslation();
  const form = useFormik<Values>({
    ...config,
    onSubmit: async (values, { setStatus, setFieldError }) => {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        const code = failureCode(error);
        const field = fieldOfFailure?.[code];
        if (field) setFieldError(field, t(`error.${code}`));
        else setStatus(code);
      }
    },
  });

  // The errors on show are already translated.
  const { language } = i18n;
  const { validateForm } = form;
  useEffect(() => void validateForm(), [language, validateForm]);

  return form;
}

export function useSubmit(): () => void {
  const { isSubmitting, submitForm } = useFormikContext();
  return () => {
    if (!isSubmitting) void submitForm();
  };
}

export function SubmitButton(props: Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'className'>) {
  const { isSubmitting } = useFormikContext();
  return <Button {...props} busy={isSubmitting} onPress={useSubmit()} />;
}

type Remedies = Partial<Record<FailureCode, ComponentProps<typeof Banner>['action']>>;

export function FormError({ remedies }: { remedies?: Remedies }) {
  const { t } = useTranslation();
  const code = useFormikContext().status as FailureCode | undefined;
  return code ? <Banner status="error" message={t(`error.${code}`)} action={remedies?.[code]} /> : null;
}
