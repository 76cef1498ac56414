import { LENGTHS } from '@mvm/protocol';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Form, PasswordField, SubmitButton } from '@/components/form';
import { HostFormError } from '@/components/meetings/host-form-error';
import { Screen, showToast, Text } from '@/components/ui';
import { useChangePasswordForm } from '@/features/accounts/use-account-forms';
import { useGoBack } from '@/hooks';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const newPassword = useRef<TextInput>(null);
  const form = useChangePasswordForm(() => {
    goBack();
    showToast(t('account.passwordChanged'));
  });

  return (
    <Form value={form}>
      <Screen
        title={t('account.changePassword')}
        onBack={goBack}
        footer={
          <>
            <HostFormError />
            <SubmitButton label={t('common.save')} />
          </>
        }
      >
        <Text color="muted">{t('account.changePasswordIntro')}</Text>
        <PasswordField
          name="password"
          label={t('account.currentPassword')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPassword.current?.focus()}
        />
        <PasswordField
          ref={newPassword}
          name="newPassword"
          label={t('account.newPassword')}
          hint={t('account.passwordHint', { min: LENGTHS.password.min })}
          autoComplete="new-password"
          enterKeyHint="done"
        />
      </Screen>
    </Form>
  );
}
