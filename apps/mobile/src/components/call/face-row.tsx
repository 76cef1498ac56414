import type { Participant } from '@mvm/protocol';
import { View } from 'react-native';
import { isLargeCall, isOnStage, mostWanted, type Spotlight } from '@/features/call/stage-cast';
import { CrowdTile } from './crowd-tile';
import { Tile } from './tile';

const GAP = 4;
/** The speaker, the count and oneself. */
const LEAST_PLACES = 3;
const FACE = { height: 54, leastWidth: 56, mostWidth: 96 };

interface Props {
  /** The most that the row may take. */
  width: number;
  self: Participant;
  others: Participant[];
  presenterId: string | null;
  spot: Spotlight;
  /** Someone whose tile is shown elsewhere. */
  except?: Participant;
  pinnable: boolean;
  onParticipants: () => void;
}

/** As many small tiles as fit in the stage's bar, and the count of the rest. */
export function FaceRow({ width, self, others, presenterId, spot, except, pinnable, onParticipants }: Props) {
  const people = others.filter((person) => person !== except);
  const own = self === except ? 0 : 1;
  const candidates = isLargeCall(others.length + 1) ? people.filter((one) => isOnStage(one, presenterId)) : people;
  const places = Math.max(LEAST_PLACES, Math.floor((width + GAP) / (FACE.leastWidth + GAP))) - own;
  const allFit = candidates.length === people.length && people.length <= places;
  const faces = mostWanted(candidates, allFit ? places : places - 1, presenterId, spot);
  const share = (width + GAP) / (faces.length + own + (allFit ? 0 : 1)) - GAP;
  const size = { height: FACE.height, width: Math.floor(Math.max(FACE.leastWidth, Math.min(FACE.mostWidth, share))) };

  return (
    <View className="flex-row" style={{ gap: GAP }}>
      {faces.map((person) => (
        <Tile key={person.id} participant={person} pinnable={pinnable} {...size} />
      ))}
      {!allFit && (
        <CrowdTile count={people.length - faces.length} onPress={onParticipants} {...size} width={FACE.leastWidth} />
      )}
      {own > 0 && <Tile participant={self} isSelf pinnable={pinnable} {...size} />}
    </View>
  );
}
