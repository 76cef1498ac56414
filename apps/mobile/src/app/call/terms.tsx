import type { Meeting, Term } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, Form, SubmitButton, TextField } from '@/components/form';
import { HostFormError } from '@/components/meetings/host-form-error';
import { WithMeeting } from '@/components/meetings/with-meeting';
import { Button, Notice, Screen, showToast, Spinner, Text } from '@/components/ui';
import { useTerms } from '@/features/terms/terms';
import { TermsTable } from '@/features/terms/terms-table';
import { useTermsForm } from '@/features/terms/use-terms-form';
import { useErrorText, useGoBack } from '@/hooks';

export function TermsScreen({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  return (
    <WithMeeting id={meetingId} title={t('detail.terms')}>
      {(meeting) => <SavedTerms meeting={meeting} />}
    </WithMeeting>
  );
}

function SavedTerms({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const errorText = useErrorText();
  const { data, error, isFetching, refetch } = useTerms(meeting.id);
  if (data) return <TermsForm meeting={meeting} saved={data.terms} />;
  return (
    <Screen title={t('detail.terms')} onBack={goBack}>
      {error && !isFetching ? (
        <Notice icon="cloud-offline-outline" title={errorText(error)}>
          <Button compact label={t('common.retry')} onPress={() => void refetch()} />
        </Notice>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

function TermsForm({ meeting, saved }: { meeting: Meeting; saved: readonly Term[] }) {
  const { t } = useTranslation(['captions', 'app']);
  const goBack = useGoBack();
  const { form, understood } = useTermsForm(meeting, saved, () => {
    showToast(t('terms.saved'));
    goBack();
  });
  return (
    <Form value={form}>
      <Screen
        title={t('app:detail.terms')}
        onBack={goBack}
        footer={
          <>
            <HostFormError />
            <SubmitButton label={t('terms.save')} />
          </>
        }
      >
        <Text color="muted">{t('terms.intro')}</Text>
        <TextField
          name="text"
          label={t('terms.label')}
          hint={t('terms.hint')}
          placeholder={t('terms.example')}
          multiline
          numberOfLines={7}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {understood.length > 0 && <TermsTable terms={understood} />}
      </Screen>
      <DiscardGuard />
    </Form>
  );
}
