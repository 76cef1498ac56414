import type { Meetings } from '../meetings/meetings.ts';
import { requireNotEnded } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import type { Platform } from '../platform/platform.ts';
import type { Captioner } from './captioner/captioner.ts';
import type { Delivery } from './delivery.ts';
import type { Outages } from './gaps/outages.ts';
import type { Terms } from './terms.ts';
import type { Transcript } from './transcript.ts';

interface Parts {
  meetings: Meetings;
  captioner: Captioner;
  transcript: Transcript;
  delivery: Delivery;
  outages: Outages;
  terms: Terms;
}

export function captionRoutes({ inTurn }: Platform, { route }: Api, parts: Parts): void {
  const { meetings, captioner, transcript, delivery, outages, terms } = parts;

  route('captionHistory', async ({ caller, query }) => {
    const { meetingId, until } = caller;
    await delivery.flush(meetingId);
    // Before the page is read, so that a page without the mark is whole.
    const isTranscribing = await outages.isTranscribing(meetingId);
    const page = await transcript.page(meetingId, query.after, until);
    // Someone who has left is shown no later lines.
    return isTranscribing && !until ? { ...page, transcribing: true as const } : page;
  });

  route('listLanguages', () => ({ languages: [...captioner.languages()] }));

  route('checkLanguages', ({ body: { languages } }) => {
    // Whether a language's models can be had shows only once they are asked for.
    if (languages.length > 1) captioner.expect(languages);
    return { untranslated: captioner.untranslated(languages) };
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
