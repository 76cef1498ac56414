import type { Meetings } from '../meetings/meetings.ts';
import { requireNotEnded } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { Platform } from '../platform/platform.ts';
import type { Delivery } from './delivery.ts';
import type { Terms } from './terms.ts';
import type { Transcript } from './transcript.ts';

interface Parts {
  meetings: Meetings;
  transcript: Transcript;
  delivery: Delivery;
  terms: Terms;
}

export function captionRoutes({ inTurn }: Platform, { route }: Api, parts: Parts): void {
  const { meetings, transcript, delivery, terms } = parts;

  route('captionHistory', async ({ caller, query }) => {
    await delivery.flush(caller.meetingId);
    return transcript.page(caller.meetingId, query.after, caller.until);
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
