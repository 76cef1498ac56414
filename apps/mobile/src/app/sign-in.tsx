import { LENGTHS } from '@mvm/protocol';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Form, FormError, PasswordField, SubmitButton, TextField } from '@/components/form';
import { ServerForm } from '@/components/settings/server-form';
import { Button, Screen, Text } from '@/components/ui';
import { useSignInForm } from '@/features/accounts/use-sign-in-form';
import { useGoBack } from '@/hooks';
import { useServer } from '@/state/server';
import { usePreloadCall } from './lazy-call';
import type { ScreenProps } from './navigation/routes';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const server = useServer();
  const password = useRef<TextInput>(null);
  const [isNew, setIsNew] = useState(false);
  const mode = isNew ? 'signUp' : 'signIn';
  const form = useSignInForm(mode, () => (route.params?.next ? navigation.replace('CreateMeeting') : goBack()));
  usePreloadCall();

  function switchMode() {
    setIsNew(!isNew);
    form.resetForm({ values: form.values });
  }

  return (
    <Form value={form}>
      <Screen
        title={t(`account.${mode}`)}
        onBack={goBack}
        footer={
          <>
            <FormError />
            <SubmitButton label={t(`account.${mode}`)} />
            <Button
              compact
              variant="plain"
              label={t(isNew ? 'account.toSignIn' : 'account.toSignUp')}
              onPress={switchMode}
            />
          </>
        }
      >
        <Text color="muted">{t('account.why')}</Text>
        {!server && <ServerForm />}
        <TextField
          name="username"
          label={t('account.username')}
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => password.current?.focus()}
        />
        <PasswordField
          ref={password}
          name="password"
          label={t('account.password')}
          hint={isNew ? t('account.passwordHint', { min: LENGTHS.password.min }) : undefined}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          enterKeyHint="go"
        />
      </Screen>
    </Form>
  );
}
