import { isPresenter, mayUnmute, type Meeting, type Participant } from '@mvm/protocol';
import { TrackSource, trackSourceToString, type VideoGrant } from 'livekit-server-sdk';

/** Everything that a participant may do in LiveKit. All else goes through the backend. */
export function permissionFor(meeting: Meeting, participant: Participant) {
  const microphone = mayUnmute(meeting, participant) ? [TrackSource.MICROPHONE] : [];
  const screen = isPresenter(meeting, participant) ? [TrackSource.SCREEN_SHARE] : [];
  return {
    canSubscribe: true,
    canPublish: true,
    canPublishSources: [TrackSource.CAMERA, ...microphone, ...screen],
    canPublishData: false,
  };
}

export const grantFor = (meeting: Meeting, participant: Participant) =>
  ({
    ...permissionFor(meeting, participant),
    roomJoin: true,
    room: meeting.id,
    canUpdateOwnMetadata: false,
  }) satisfies VideoGrant;

/** Whether a token's grant, in which sources are names, goes no further than `allowed`. */
export function isWithin(claimed: VideoGrant, allowed: ReturnType<typeof grantFor>): boolean {
  const { canPublishSources = [], ...rest } = claimed;
  const sources: unknown[] = allowed.canPublishSources.map(trackSourceToString);
  return (
    Object.entries(rest).every(([name, value]) => !value || value === allowed[name as keyof typeof allowed]) &&
    // To LiveKit, no list of sources means every source, and silence about data means yes.
    canPublishSources.length > 0 &&
    canPublishSources.every((source) => sources.includes(source)) &&
    claimed.canPublishData === false
  );
}
