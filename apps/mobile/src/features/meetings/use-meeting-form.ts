import { LENGTHS, type Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';
import { textRule, useForm } from '@/components/form';
import { INCOMPLETE } from '@/components/form/date-time-props';
import { ownLanguage } from '@/features/joining/caption-language';
import { createMeeting, editMeeting } from './meetings';

/** Creates a meeting, or edits the one given. */
export function useMeetingForm(meeting: Meeting | undefined, onSaved: (saved: Meeting) => void) {
  const { t } = useTranslation();
  const languages = meeting?.languages ?? [ownLanguage()];

  return useForm({
    initialValues: {
      title: meeting?.title ?? '',
      startAt: meeting?.startAt ?? '',
      languages,
      autoAdmit: meeting?.autoAdmit ?? true,
      everyoneContributes: meeting?.everyoneContributes ?? true,
    },
    validationSchema: object({
      title: textRule(t, LENGTHS.title),
      startAt: string().notOneOf([INCOMPLETE], t('meetingForm.incompleteStart')),
      languages: array().min(1, t('meetingForm.noLanguage')),
    }),
    onSubmit: async (values) => {
      const settings = { ...values, startAt: values.startAt || null };
      onSaved(await (meeting ? editMeeting(meeting.id, settings) : createMeeting(settings)));
    },
  });
}
