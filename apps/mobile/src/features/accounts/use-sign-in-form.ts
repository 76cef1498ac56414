import { LENGTHS } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { textRule, useForm } from '@/components/form';
import { knownPasswordRule, newPasswordRule } from './password-rules';
import { signIn } from './session';

export function useSignInForm(route: 'signIn' | 'signUp', onDone: () => void) {
  const { t } = useTranslation();
  // At sign-in, what is too short is simply wrong.
  const floor = route === 'signIn' ? { min: 1 } : {};

  return useForm({
    initialValues: { username: '', password: '' },
    validationSchema: object({
      username: textRule(t, { ...LENGTHS.username, ...floor }),
      password: route === 'signIn' ? knownPasswordRule(t) : newPasswordRule(t),
    }),
    onSubmit: async (credentials) => {
      await signIn(route, credentials);
      onDone();
    },
  });
}
