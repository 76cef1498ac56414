import { mayUnmute } from '@mvm/protocol';
import { seatOf } from '../state/call-state';
import { useCall } from './use-call';

/** False while the host keeps listeners muted, and has made no exception for this person. */
export const useMayUnmute = (): boolean =>
  useCall(({ phase }) => {
    const seat = seatOf(phase);
    return !seat || mayUnmute(seat.meeting, seat.self);
  });
