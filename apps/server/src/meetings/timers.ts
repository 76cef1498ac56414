import { EMPTY_MEETING_MS, isBeforeStart, isWellBeforeStart, SKIPPED_AFTER_MS, type Meeting } from '@mvm/protocol';
import { MINUTE_MS, SECOND_MS, timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import type { Meetings } from './meetings.ts';

const EMPTY_CHECK_MS = 5 * SECOND_MS;

/** What time alone does to meetings. The waits are read from stored times, so they carry on across a restart. */
export function keepTime({ chores, clock, inTurn }: Platform, meetings: Meetings): void {
  const { store } = meetings;

  async function eachInTurn(due: (id?: string) => Promise<string[]>, act: (meeting: Meeting) => Promise<unknown>) {
    for (const id of await due()) {
      // Someone may have joined or started it while this waited for its turn.
      await inTurn(id, async () => (await due(id)).length > 0 && act(await meetings.get(id)));
    }
  }

  async function settleEmpty(meeting: Meeting): Promise<void> {
    if (!(await store.wasEntered(meeting))) await meetings.takeBackStart(meeting);
    else if (isWellBeforeStart(meeting, clock.now())) await meetings.endKeepingLink(meeting);
    // The invited are about to come, so their ten minutes count from the start time.
    else if (!isBeforeStart(meeting, clock.now() - EMPTY_MEETING_MS)) await meetings.end(meeting);
  }

  chores.everyOnOneServer(EMPTY_CHECK_MS, 'end empty meetings', () =>
    eachInTurn((id) => store.emptySince(timestamp(clock, -EMPTY_MEETING_MS), id), settleEmpty),
  );
  chores.everyOnOneServer(MINUTE_MS, 'move skipped meetings on', () =>
    eachInTurn(
      (id) => store.repeatingDueBy(timestamp(clock, -SKIPPED_AFTER_MS), id),
      (meeting) => meetings.skip(meeting),
    ),
  );
}
