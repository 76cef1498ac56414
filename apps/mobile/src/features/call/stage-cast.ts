import { MUTE_NEWCOMERS_ABOVE, type Participant } from '@mvm/protocol';

/** Kept by the call, since a pane takes the stage's place on a phone. */
export interface Spotlight {
  pinnedId?: string;
  /** The last of the others to have spoken for more than a moment. */
  speakerId?: string;
}

export interface Cast {
  /** The one large tile. A small call has none until someone is pinned. */
  main?: Participant;
  /** The others who have a tile, in order of arrival, so that none moves as people speak. */
  faces: Participant[];
  /** How many others have none. */
  folded: number;
}

/** Each further tile would be a video to keep track of, far out of view. */
const MAX_FACES = 24;

/** Large from the size at which newcomers join muted. */
export const isLargeCall = (people: number): boolean => people > MUTE_NEWCOMERS_ABOVE;

/** In a large call, the rest only listen. */
export const isOnStage = ({ id, camOn, micOn }: Participant, presenterId: string | null): boolean =>
  camOn || micOn || id === presenterId;

/** Who has which place on the stage. One's own tile has a place of its own, and is large only if pinned. */
export function castOf(self: Participant, others: Participant[], presenterId: string | null, spot: Spotlight): Cast {
  const pinned = [self, ...others].find(({ id }) => id === spot.pinnedId);
  if (!isLargeCall(others.length + 1)) {
    return { main: pinned, faces: others.filter((person) => person !== pinned), folded: 0 };
  }
  const active = others.filter((person) => isOnStage(person, presenterId));
  const main =
    pinned ??
    active.find(({ id, micOn }) => id === spot.speakerId && micOn) ??
    active.find(({ id }) => id === presenterId) ??
    active.find(({ micOn }) => micOn) ??
    active[0];
  const rest = active.filter((person) => person !== main);
  const faces = mostWanted(rest, MAX_FACES, presenterId, spot);
  return { main, faces, folded: others.length - faces.length - (main && main !== self ? 1 : 0) };
}

/** As many of these people as there are places for, still in their order. */
export function mostWanted(people: Participant[], places: number, presenterId: string | null, spot: Spotlight) {
  const rank = ({ id, micOn, camOn }: Participant) =>
    [id === spot.pinnedId, id === spot.speakerId && micOn, id === presenterId, micOn, camOn, true].indexOf(true);
  const chosen = new Set([...people].sort((a, b) => rank(a) - rank(b)).slice(0, places));
  return people.filter((person) => chosen.has(person));
}
