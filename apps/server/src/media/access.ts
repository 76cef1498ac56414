import { Refusal, type Participant } from '@mvm/protocol';
import { AccessToken, TokenVerifier, TrackSource, trackSourceToString, type VideoGrant } from 'livekit-server-sdk';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { ParticipantStore } from '../participants/store.ts';
import type { LiveKitAccess } from './livekit/livekit.ts';

/** Only has to last until the client connects. From then on LiveKit sends it fresh ones. */
const TOKEN_SECONDS = 10 * 60;

/** Everything that a participant may do in LiveKit. All else goes through the backend. */
function grantFor({ meetingId }: Participant) {
  return {
    roomJoin: true,
    room: meetingId,
    canSubscribe: true,
    canPublish: true,
    canPublishSources: [TrackSource.CAMERA, TrackSource.MICROPHONE],
    canPublishData: false,
    canUpdateOwnMetadata: false,
  } satisfies VideoGrant;
}

/** Whether a token's grant, in which sources are names, goes no further than `allowed`. */
function isWithin(claimed: VideoGrant, allowed: ReturnType<typeof grantFor>): boolean {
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

/** Who may use a meeting's audio and video. LiveKit's tokens can't be revoked, so each use is judged afresh. */
export class MediaAccess {
  constructor(
    private readonly keys: LiveKitAccess,
    private readonly meetings: Meetings,
    private readonly participants: ParticipantStore,
  ) {}

  async issueToken(participant: Participant): Promise<string> {
    await this.requireInCall(participant);
    const token = new AccessToken(this.keys.apiKey, this.keys.apiSecret, {
      identity: participant.id,
      ttl: TOKEN_SECONDS,
    });
    token.addGrant(grantFor(participant));
    return token.toJwt();
  }

  async checkToken(token: string): Promise<void> {
    const verifier = new TokenVerifier(this.keys.apiKey, this.keys.apiSecret);
    const claims = await verifier.verify(token).catch(() => undefined);
    const participant = claims?.sub ? await this.participants.find(claims.sub) : undefined;
    if (!claims?.video || !participant) throw new Refusal('unauthorized');
    await this.requireInCall(participant);
    if (!isWithin(claims.video, grantFor(participant))) throw new Refusal('forbidden');
  }

  private async requireInCall({ meetingId, status }: Participant): Promise<void> {
    if (status === 'removed') throw new Refusal('removed');
    if (status !== 'joined') throw new Refusal('forbidden');
    requireLive(await this.meetings.get(meetingId));
  }
}
