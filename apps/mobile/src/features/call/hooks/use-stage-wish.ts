import { isWanted } from '../media/devices';
import { isLargeCall } from '../stage-cast';
import { seatOf, type CallState } from '../state/call-state';
import { withStatus } from '../state/roster';
import { useCall, useDevices, useMedia, useSharing } from './use-call';

function showsSomething({ phase, participants, readsOnly }: CallState): boolean {
  const seat = seatOf(phase);
  const present = withStatus(participants, 'joined');
  // Someone who is alone is shown the invitation.
  if (seat?.meeting.presentedFile || present.length === 1) return true;
  // A reader is sent no pictures.
  return !readsOnly && present.some(({ id, camOn }) => camOn && id !== seat?.self.id);
}

/** `folded` when there is nothing to look at, so that the captions can have the stage's room. */
export function useStageWish(): 'folded' | 'full' {
  const fromCall = useCall(showsSomething);
  const ownCamera = useDevices(({ camera }) => isWanted(camera));
  // In a large call one's own tile is small in any case.
  const isLarge = useCall(({ participants }) => isLargeCall(withStatus(participants, 'joined').length));
  const ownScreen = useSharing();
  const screen = useMedia(({ screens }) => Object.keys(screens).length > 0);
  return fromCall || (ownCamera && !isLarge) || ownScreen || screen ? 'full' : 'folded';
}
