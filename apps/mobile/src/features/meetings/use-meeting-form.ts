import { LENGTHS, type LanguageCode, type Meeting, type Repeats } from '@mvm/protocol';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import { textRule, useForm } from '@/components/form';
import { changedFields, only, useFreshValues } from '@/components/form/use-fresh-values';
import { ownLanguage } from '@/features/joining/caption-language';
import { createMeeting, editMeeting } from './meetings';
import { START_TIME_FAILURES, startTimeRule } from './start-time';

export type Repetition = Repeats['every'] | 'never';

interface Values {
  title: string;
  startAt: string;
  repeats: Repetition;
  languages: LanguageCode[];
  autoAdmit: boolean;
  everyoneContributes: boolean;
}

const valuesOf = (meeting: Meeting | undefined): Values => ({
  title: meeting?.title ?? '',
  startAt: meeting?.startAt ?? '',
  repeats: meeting?.repeats?.every ?? 'never',
  languages: meeting?.languages ?? [ownLanguage()],
  autoAdmit: meeting?.autoAdmit ?? true,
  everyoneContributes: meeting?.everyoneContributes ?? true,
});

/** A series stays in the zone where it began, wherever its host travels. */
export const timeZoneOf = (meeting: Meeting | undefined): string =>
  meeting?.repeats?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Creates a meeting, or edits the one given. */
export function useMeetingForm(meeting: Meeting | undefined, onSaved: (saved: Meeting) => void) {
  const { t } = useTranslation();
  const saved = valuesOf(meeting);
  // Every try from this form names the same meeting.
  const [requestId] = useState(() => `${Date.now()}-${Math.random().toString(36).slice(2)}`);
  // A try whose answer was lost may have saved these, so they go again even if they have been changed back.
  const sent = useRef<(keyof Values)[]>([]);

  function save(values: Values): Meeting | Promise<Meeting> {
    const settings = {
      ...values,
      startAt: values.startAt || null,
      repeats: values.repeats === 'never' ? null : { every: values.repeats, timeZone: timeZoneOf(meeting) },
    };
    if (!meeting) return createMeeting({ ...settings, requestId });
    sent.current = [...sent.current, ...changedFields(values, form.initialValues)];
    return sent.current.length > 0 ? editMeeting(meeting.id, only(settings, sent.current)) : meeting;
  }

  const form = useForm<Values>({
    initialValues: saved,
    validationSchema: object({
      title: textRule(t, LENGTHS.title),
      startAt: startTimeRule(t, saved.startAt).when('repeats', ([repeats], rule) =>
        repeats === 'never' ? rule : rule.required(t('meetingForm.repeatNeedsStart')),
      ),
      languages: array().min(1, t('meetingForm.noLanguage')),
    }),
    fieldOfFailure: START_TIME_FAILURES,
    onSubmit: async (values) => onSaved(await save(values)),
  });
  useFreshValues(form, saved);
  return form;
}
