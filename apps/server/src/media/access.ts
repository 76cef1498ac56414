import { Refusal, type Meeting, type Participant } from '@mvm/protocol';
import { AccessToken, TokenVerifier } from 'livekit-server-sdk';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { SeatTokens } from '../participants/seat-tokens.ts';
import type { Seat } from '../platform/callers.ts';
import { grantFor, isWithin } from './grant.ts';
import type { LiveKitAccess } from './livekit/livekit.ts';

/** Only has to last until the client connects. From then on LiveKit sends it fresh ones. */
const TOKEN_SECONDS = 10 * 60;

/** Who may use a meeting's audio and video. LiveKit's tokens can't be revoked, so each use is judged afresh. */
export class MediaAccess {
  constructor(
    private readonly keys: LiveKitAccess,
    private readonly meetings: Meetings,
    private readonly seatTokens: SeatTokens,
  ) {}

  async issueToken({ participant, tokenHash }: Seat): Promise<string> {
    const meeting = await this.requireInCall(participant);
    const token = new AccessToken(this.keys.apiKey, this.keys.apiSecret, {
      identity: participant.id,
      // Ties it to one device's hold on the seat. LiveKit copies it into the tokens with which it refreshes this one.
      metadata: tokenHash,
      ttl: TOKEN_SECONDS,
    });
    token.addGrant(grantFor(meeting, participant));
    return token.toJwt();
  }

  async checkToken(token: string): Promise<void> {
    const verifier = new TokenVerifier(this.keys.apiKey, this.keys.apiSecret);
    const claims = await verifier.verify(token).catch(() => undefined);
    const participant = claims?.metadata && (await this.seatTokens.findByHash(claims.metadata))?.participant;
    if (!claims?.video || !participant || participant.id !== claims.sub) throw new Refusal('unauthorized');
    const meeting = await this.requireInCall(participant);
    if (!isWithin(claims.video, grantFor(meeting, participant))) throw new Refusal('forbidden');
  }

  private async requireInCall({ meetingId, status }: Participant): Promise<Meeting> {
    if (status === 'removed') throw new Refusal('removed');
    if (status !== 'joined') throw new Refusal('forbidden');
    const meeting = await this.meetings.get(meetingId);
    requireLive(meeting);
    return meeting;
  }
}
