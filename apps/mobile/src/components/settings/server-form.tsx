import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Form, TextField, useForm } from '@/components/form';
import { Button, showToast } from '@/components/ui';
import { changeServer } from '@/features/accounts';
import { useServer } from '@/state/server';
import { serverOrigin } from '@/utils/server-address';

export function ServerForm() {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { address: useServer() ?? '' },
    enableReinitialize: true,
    validationSchema: object({
      address: string().test('origin', t('server.invalid'), (typed) => serverOrigin(typed ?? '') !== undefined),
    }),
    onSubmit: ({ address }) => {
      const origin = serverOrigin(address);
      if (!origin) return;
      changeServer(origin);
      showToast(t('server.saved'));
    },
  });

  return (
    <Form value={form}>
      <TextField
        name="address"
        label={t('server.label')}
        hint={t('server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {form.dirty && <Button compact label={t('common.save')} onPress={() => void form.submitForm()} />}
    </Form>
  );
}
