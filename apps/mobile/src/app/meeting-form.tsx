import type { Meeting } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DiscardGuard, Form, SubmitButton, TextField } from '@/components/form';
import { HostFormError } from '@/components/meetings/host-form-error';
import { RepeatsField } from '@/components/meetings/repeats-field';
import { SpokenLanguagesField } from '@/components/meetings/spoken-languages-field';
import { StartTimeField } from '@/components/meetings/start-time-field';
import { WithMeeting } from '@/components/meetings/with-meeting';
import { Banner, Screen, Toggle } from '@/components/ui';
import { timeZoneOf, useMeetingForm } from '@/features/meetings/use-meeting-form';
import { useGoBack } from '@/hooks';
import type { ScreenProps } from './navigation/routes';

export function CreateMeetingScreen({ navigation }: ScreenProps<'CreateMeeting'>) {
  return <MeetingForm onSaved={({ id }) => navigation.replace('MeetingDetail', { id })} />;
}

export function EditMeetingScreen({ route, navigation }: ScreenProps<'EditMeeting'>) {
  const { t } = useTranslation();
  return (
    <WithMeeting id={route.params.id} title={t('meetingForm.editTitle')}>
      {(meeting) => <MeetingForm meeting={meeting} onSaved={({ id }) => navigation.popTo('MeetingDetail', { id })} />}
    </WithMeeting>
  );
}

function MeetingForm({ meeting, onSaved }: { meeting?: Meeting; onSaved: (saved: Meeting) => void }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useMeetingForm(meeting, onSaved);
  const navigation = useNavigation();
  const [overLimit, setOverLimit] = useState(false);
  const { autoAdmit, everyoneContributes } = form.values;

  // The button stays in view on this long form, while the first fields and their errors may have scrolled away.
  const page = useRef<ScrollView>(null);
  const isRefusedAtTop =
    form.submitCount > 0 && !form.isSubmitting && Boolean(form.errors.title ?? form.errors.startAt);
  useEffect(() => {
    if (isRefusedAtTop) page.current?.scrollTo({ y: 0, animated: false });
  }, [isRefusedAtTop, form.submitCount]);

  return (
    <Form value={form}>
      <Screen
        title={t(meeting ? 'meetingForm.editTitle' : 'meetingForm.createTitle')}
        onBack={goBack}
        scrollRef={page}
        footer={
          <>
            {overLimit && (
              <Banner
                message={t('error.too_many_languages')}
                action={{
                  role: 'link',
                  label: t('languageRequest.title'),
                  onPress: () => navigation.navigate('RequestLanguage'),
                }}
              />
            )}
            <HostFormError />
            <SubmitButton label={t(meeting ? 'common.save' : 'meetingForm.create')} />
          </>
        }
      >
        <TextField name="title" label={t('meetingForm.title')} autoComplete="off" enterKeyHint="done" />
        <StartTimeField />
        <RepeatsField timeZone={timeZoneOf(meeting)} />
        <SpokenLanguagesField onLimit={setOverLimit} />
        <Toggle
          label={t('meetingForm.autoAdmit')}
          hint={t(autoAdmit ? 'meetingForm.autoAdmitOn' : 'meetingForm.autoAdmitOff')}
          value={autoAdmit}
          onChange={(value) => void form.setFieldValue('autoAdmit', value)}
        />
        <Toggle
          label={t('meetingForm.contribute')}
          hint={t(everyoneContributes ? 'meetingForm.contributeOn' : 'meetingForm.contributeOff')}
          value={everyoneContributes}
          onChange={(value) => void form.setFieldValue('everyoneContributes', value)}
        />
      </Screen>
      <DiscardGuard />
    </Form>
  );
}
