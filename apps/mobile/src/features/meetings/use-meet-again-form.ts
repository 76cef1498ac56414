import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useForm } from '@/components/form';
import { meetAgain } from './meetings';
import { START_TIME_FAILURES, startTimeRule } from './start-time';

export function useMeetAgainForm(endedId: string, onSaved: (next: Meeting) => void) {
  const { t } = useTranslation();
  return useForm({
    initialValues: { startAt: '' },
    validationSchema: object({ startAt: startTimeRule(t) }),
    fieldOfFailure: START_TIME_FAILURES,
    onSubmit: async ({ startAt }) => onSaved(await meetAgain(endedId, startAt || undefined)),
  });
}
