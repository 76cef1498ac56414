import { useTranslation } from 'react-i18next';
import { Form, PasswordField, SubmitButton } from '@/components/form';
import { HostFormError } from '@/components/meetings/host-form-error';
import { Banner, Screen, showToast, Text } from '@/components/ui';
import { useDeleteAccountForm } from '@/features/accounts/use-account-forms';
import { useGoBack } from '@/hooks';
import { useSession } from '@/state/session';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const session = useSession();
  const form = useDeleteAccountForm(() => {
    goBack();
    showToast(t('account.deleted'));
  });

  return (
    <Form value={form}>
      <Screen
        title={t('account.delete')}
        onBack={goBack}
        footer={
          <>
            <HostFormError />
            <SubmitButton variant="destructive" label={t('account.deleteConfirm')} />
          </>
        }
      >
        {session && <Text variant="strong">{t('settings.signedInAs', { name: session.user.displayName })}</Text>}
        <Banner status="muted" message={t('account.deleteWarning')} />
        <PasswordField name="password" label={t('account.currentPassword')} enterKeyHint="done" />
      </Screen>
    </Form>
  );
}
