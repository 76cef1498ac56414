import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, Form, SubmitButton, TextField } from '@/components/form';
import { HostFormError } from '@/components/meetings/host-form-error';
import { Button, Notice, Screen, Text } from '@/components/ui';
import { useLanguageRequestForm } from '@/features/meetings/use-language-request-form';
import { useGoBack } from '@/hooks';

export function RequestLanguageScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [sent, setSent] = useState(false);
  const form = useLanguageRequestForm(() => setSent(true));
  const title = t('languageRequest.title');

  if (sent) {
    return (
      <Screen title={title} onBack={goBack} footer={<Button label={t('languageRequest.done')} onPress={goBack} />}>
        <Notice icon="checkmark" title={t('languageRequest.sent')} />
      </Screen>
    );
  }

  return (
    <Form value={form}>
      <Screen
        title={title}
        onBack={goBack}
        footer={
          <>
            <HostFormError />
            <SubmitButton label={t('languageRequest.send')} />
          </>
        }
      >
        <Text color="muted">{t('languageRequest.intro')}</Text>
        <TextField name="language" label={t('languageRequest.language')} autoComplete="off" enterKeyHint="send" />
        <TextField name="note" label={t('languageRequest.note')} multiline />
      </Screen>
      <DiscardGuard />
    </Form>
  );
}
