import { isTooLongAgo } from '@mvm/protocol';
import type { TFunction } from 'i18next';
import { string } from 'yup';
import { INCOMPLETE } from '@/components/form/date-time-props';

/** A meeting that is already late keeps its `saved` time through an edit. */
export const startTimeRule = (t: TFunction, saved?: string) =>
  string()
    .notOneOf([INCOMPLETE], t('meetingForm.incompleteStart'))
    .test(
      'future',
      t('error.start_in_past'),
      (startAt) => !startAt || startAt === INCOMPLETE || startAt === saved || !isTooLongAgo(startAt, Date.now()),
    );

/** The server's clock may know better than the device's. */
export const START_TIME_FAILURES = { start_in_past: 'startAt' } as const;
