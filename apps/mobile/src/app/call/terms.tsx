import type { Meeting, Term } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, Form, SubmitButton, TextField } from '@/components/form';
import { HostFormError } from '@/components/meetings/host-form-error';
import { WithMeeting } from '@/components/meetings/with-meeting';
import { PasteActions } from '@/components/terms/paste-actions';
import { PastePreview } from '@/components/terms/paste-preview';
import { TermList } from '@/components/terms/term-list';
import { Banner, Button, Notice, Screen, showToast, Spinner, Text, useTapGuard } from '@/components/ui';
import { useTerms } from '@/features/terms/terms';
import { usePaste } from '@/features/terms/use-paste';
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
  const { t } = useTranslation(['terms', 'app']);
  const goBack = useGoBack();
  const form = useTermsForm(meeting.id, saved, () => {
    showToast(t('terms.saved'));
    goBack();
  });
  const paste = usePaste(form, meeting.languages);
  useTapGuard(Boolean(paste));
  return (
    <Form value={form}>
      <Screen
        title={t('app:detail.terms')}
        onBack={goBack}
        footer={
          // Save would drop what is still in the box, so it waits until that is added or cleared.
          paste ? (
            <PasteActions paste={paste} />
          ) : (
            <>
              <HostFormError />
              {form.submitCount > 0 && !form.isValid && <Banner status="error" message={t('terms.mend')} />}
              <SubmitButton label={t('terms.save')} />
            </>
          )
        }
      >
        <Text color="muted">{t('terms.intro')}</Text>
        <TextField
          name="pasted"
          label={t('terms.label')}
          hint={t('terms.hint')}
          placeholder={t('terms.example')}
          multiline
          numberOfLines={4}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {paste && <PastePreview paste={paste} languages={meeting.languages} />}
        <TermList languages={meeting.languages} />
      </Screen>
      <DiscardGuard />
    </Form>
  );
}
