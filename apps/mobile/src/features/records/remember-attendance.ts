import type { Call } from '@/features/call/state/call';
import type { Outcome, Seat } from '@/features/call/state/call-state';
import { secureStorage } from '@/services/storage';
import { changeAttended, forgetAttended, tokenKeyOf } from './attended';

const LEAVES_NO_RECORD: Outcome[] = ['removed', 'deleted', 'rehearsal'];

function remember(server: string, { token, meeting: { id, code, title } }: Seat): void {
  changeAttended(async (meetings) => {
    await secureStorage.setItem(tokenKeyOf(id), token);
    const joinedAt = new Date().toISOString();
    return [{ id, server, code, title, joinedAt }, ...meetings.filter((other) => other.id !== id)];
  });
}

/**
 * Notes a guest's meeting as soon as they are let in, since a page may be closed without warning. A host has it in their
 * own list, and a projector is nobody's device.
 */
export function rememberAttendance({ store }: Call, server: string): void {
  let noted: Seat | undefined;
  store.subscribe(({ phase }) => {
    if (phase.name === 'over' && LEAVES_NO_RECORD.includes(phase.outcome) && noted) forgetAttended(noted.meeting.id);
    if (phase.name !== 'meeting') return;
    const { seat } = phase;
    if (seat.token === noted?.token || seat.projects || seat.self.role === 'host') return;
    noted = seat;
    remember(server, seat);
  });
}
