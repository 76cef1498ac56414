import { languageProspect, Refusal, type LanguageCode, type Meeting, type Participant } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import type { Api } from '../platform/api.ts';
import type { Roster } from './roster.ts';

interface Parts {
  meetings: Meetings;
  roster: Roster;
  /** What the server's translators declare. */
  translated: () => readonly LanguageCode[];
}

/** A request is part of its asker's record, so a host who is away finds it on their return, and each person has one. */
export function askForLanguages({ event }: Api, { meetings, roster, translated }: Parts): void {
  /** Refuses a language that can't be added. False if the meeting has it already. */
  function requireAddable(language: LanguageCode, { languages }: Meeting, host?: Participant): boolean {
    const prospect = languageProspect(language, languages, host);
    if (prospect === 'offered') return false;
    if (prospect === 'declined') throw new Refusal('forbidden', 'The host has declined that language');
    if (prospect === 'no_room') throw new Refusal('too_many_languages');
    if (!translated().includes(language))
      throw new Refusal('invalid_request', 'This server can’t translate that language');
    return true;
  }

  event('language.ask', 'joined', async (self, { language }) => {
    const meeting = await meetings.get(self.meetingId);
    if (language) requireAddable(language, meeting, await roster.store.findHost(meeting.id));
    // If it was added a moment ago, this moves them to it.
    await roster.updateWithin(meeting, self, { asksFor: language ?? undefined });
  });

  event('language.add', 'host', async ({ meetingId }, { language }) => {
    const meeting = await meetings.get(meetingId);
    if (requireAddable(language, meeting))
      await meetings.edit(meeting, { languages: [...meeting.languages, language] });
  });

  event('language.decline', 'host', async (host, { language }) => {
    await roster.update(host, { declinedLanguages: [...new Set(host.declinedLanguages).add(language)] });
    const askers = (await roster.store.roster(host.meetingId)).filter(({ asksFor }) => asksFor === language);
    for (const asker of askers) await roster.update(asker, { asksFor: undefined });
  });
}
