import { usePresentationId } from '@/features/files/hooks/use-presentation';
import { isWanted } from '../media/devices';
import type { StageWish } from '../meeting-layout';
import { isLargeCall } from '../stage-cast';
import { seatOf, type CallState } from '../state/call-state';
import { withStatus } from '../state/roster';
import { useCall, useDevices, useSharing } from './use-call';

/** A grid of more has no room to spare. */
const ROOMY_GRID = 4;

function wishFor({ phase, participants, readsOnly }: CallState, ownCamera: boolean): StageWish {
  const present = withStatus(participants, 'joined');
  // Someone who is alone is shown the invitation.
  if (present.length === 1) return 'video';
  // A reader is sent no pictures.
  const others = readsOnly ? 0 : present.filter(({ id, camOn }) => camOn && id !== seatOf(phase)?.self.id).length;
  // In a large call one's own tile is small, and those without a camera have none.
  if (isLargeCall(present.length)) return others > 0 ? 'video' : 'foldedStage';
  const cameras = others + Number(ownCamera);
  if (cameras === 0) return 'foldedStage';
  return present.length <= ROOMY_GRID && cameras <= present.length / 2 ? 'fewCameras' : 'video';
}

/** How much there is to look at. The captions get the rest of the room. */
export function useStageWish(): StageWish {
  const ownCamera = useDevices(({ camera }) => isWanted(camera));
  const forTiles = useCall((state) => wishFor(state, ownCamera));
  const ownScreen = useSharing();
  return usePresentationId() !== undefined ? 'presentation' : ownScreen ? 'video' : forTiles;
}
