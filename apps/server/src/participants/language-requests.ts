import { languageProspect, Refusal } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import type { Api } from '../platform/api.ts';
import type { Roster } from './roster.ts';

/** A request is part of its asker's record, so a host who is away finds it on their return, and each person has one. */
export function askForLanguages({ event }: Api, meetings: Meetings, roster: Roster): void {
  event('language.ask', 'joined', async (self, { language }) => {
    const meeting = await meetings.get(self.meetingId);
    const prospect = language && languageProspect(language, meeting.languages, await roster.store.findHost(meeting.id));
    if (prospect === 'declined') throw new Refusal('forbidden', 'The host has declined that language');
    if (prospect === 'no_room') throw new Refusal('too_many_languages');
    // If it was added a moment ago, this moves them to it.
    await roster.updateWithin(meeting, self, { asksFor: language ?? undefined });
  });

  event('language.add', 'host', async ({ meetingId }, { language }) => {
    const meeting = await meetings.get(meetingId);
    const prospect = languageProspect(language, meeting.languages, undefined);
    if (prospect === 'no_room') throw new Refusal('too_many_languages');
    if (prospect === 'possible') await meetings.edit(meeting, { languages: [...meeting.languages, language] });
  });

  event('language.decline', 'host', async (host, { language }) => {
    await roster.update(host, { declinedLanguages: [...new Set(host.declinedLanguages).add(language)] });
    const askers = (await roster.store.roster(host.meetingId)).filter(({ asksFor }) => asksFor === language);
    for (const asker of askers) await roster.update(asker, { asksFor: undefined });
  });
}
