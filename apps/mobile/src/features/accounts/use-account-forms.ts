import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useForm } from '@/components/form';
import { request } from '@/services/api';
import { knownPasswordRule, newPasswordRule } from './password-rules';
import { asHost, deleteAccount } from './session';

export function useChangePasswordForm(onChanged: () => void) {
  const { t } = useTranslation();
  return useForm({
    initialValues: { password: '', newPassword: '' },
    validationSchema: object({ password: knownPasswordRule(t), newPassword: newPasswordRule(t) }),
    onSubmit: async (body) => {
      await asHost((access) => request('changePassword', { ...access, body }));
      onChanged();
    },
  });
}

export function useDeleteAccountForm(onDeleted: () => void) {
  const { t } = useTranslation();
  return useForm({
    initialValues: { password: '' },
    validationSchema: object({ password: knownPasswordRule(t) }),
    onSubmit: async (body) => {
      await deleteAccount(body);
      onDeleted();
    },
  });
}
