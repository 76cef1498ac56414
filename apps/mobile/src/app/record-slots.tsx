import type { Meeting } from '@mvm/protocol';
import { useEffect, useState } from 'react';
import { useAttended } from '@/features/records/attended';
import { useOnline } from '@/hooks';
import { loadCall, loadedScreens } from './lazy-call';

/** A record's parts travel with the call's code, which is fetched only for someone who has a record. */
function useRecordParts(isWanted: boolean) {
  const [parts, setParts] = useState(loadedScreens);
  const online = useOnline();
  useEffect(() => {
    if (isWanted) loadCall().then(setParts, () => undefined);
  }, [isWanted, online]);
  return parts;
}

/** The meetings attended on this device whose records last. With `at`, only those that had that link. */
export function AttendedMeetings({ at }: { at?: { server?: string; code: string } }) {
  const meetings = useAttended().meetings.filter(
    ({ server, code }) => !at || (at.server === server && at.code === code),
  );
  const parts = useRecordParts(meetings.length > 0);
  return parts && meetings.length > 0 && <parts.AttendedList meetings={meetings} />;
}

/** What is left of a host's ended meeting. */
export function RecordsCard({ meeting }: { meeting: Meeting }) {
  const parts = useRecordParts(true);
  return parts && <parts.HostRecord meeting={meeting} />;
}
