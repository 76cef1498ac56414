import { OPERATOR_CHECK_MS } from '../platform/chores.ts';
import type { Platform } from '../platform/platform.ts';
import type { Meetings } from './meetings.ts';

/** Ends the live meetings that the operator has named, and those whose host they have disabled. */
export function obeyEndOrders({ chores, db, inTurn }: Platform, meetings: Meetings): void {
  const due = db
    .selectFrom('meetings')
    .innerJoin('users', 'users.id', 'hostUserId')
    .leftJoin('endOrders', 'meetingId', 'meetings.id')
    .select('meetings.id')
    .where('state', '=', 'live')
    .where((eb) => eb('meetingId', 'is not', null).or('disabledAt', 'is not', null));

  const end = ({ id }: { id: string }) =>
    inTurn(id, async () => {
      const meeting = await meetings.store.find(id);
      if (meeting) await meetings.endForGood(meeting);
      await db.deleteFrom('endOrders').where('meetingId', '=', id).execute();
    });

  // Together, since each waits for its last captions.
  chores.everyOnOneServer(OPERATOR_CHECK_MS, 'end meetings for the operator', async () =>
    Promise.all((await due.execute()).map(end)),
  );
}
