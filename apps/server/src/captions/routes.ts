import { Refusal } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import { requireNotEnded } from '../meetings/rules.ts';
import type { ParticipantStore } from '../participants/store.ts';
import type { Api } from '../platform/api.ts';
import type { Platform } from '../platform/platform.ts';
import type { Terms } from './terms.ts';
import type { Transcript } from './transcript.ts';

interface Parts {
  meetings: Meetings;
  participants: ParticipantStore;
  transcript: Transcript;
  terms: Terms;
}

export function captionRoutes({ inTurn }: Platform, { route }: Api, parts: Parts): void {
  const { meetings, participants, transcript, terms } = parts;

  route('captionHistory', async ({ caller: { participant }, query }) => {
    const { admittedAt, leftAt } = await participants.attendance(participant.id);
    if (!admittedAt) throw new Refusal('forbidden');
    return transcript.page(participant.meetingId, query.after, leftAt);
  });

  route('getTerms', async ({ caller, params: { id } }) => {
    await meetings.getOwn(id, caller.user.id);
    return { terms: await terms.of(id) };
  });

  route('setTerms', ({ caller, params: { id }, body }) =>
    inTurn(id, async () => {
      requireNotEnded(await meetings.getOwn(id, caller.user.id));
      await terms.replace(id, body.terms);
      return body;
    }),
  );
}
