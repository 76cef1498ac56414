import { useEffect, useState } from 'react';
import { useAttended } from '@/features/records/attended';
import { useOnline } from '@/hooks';
import { loadCall, loadedScreens } from './lazy-call';

/**
 * The meetings attended on this device whose records last. With `at`, only those that had that link. The list travels
 * with the call's code, which is fetched only if there is something to list.
 */
export function AttendedMeetings({ at }: { at?: { server?: string; code: string } }) {
  const meetings = useAttended().meetings.filter(
    ({ server, code }) => !at || (at.server === server && at.code === code),
  );
  const hasAny = meetings.length > 0;
  const [screens, setScreens] = useState(loadedScreens);
  const online = useOnline();
  useEffect(() => {
    if (hasAny) loadCall().then(setScreens, () => undefined);
  }, [hasAny, online]);
  return hasAny && screens && <screens.AttendedList meetings={meetings} />;
}
