import { languageProspect, type LanguageCode, type Participant } from '@mvm/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Notices } from './notices';
import type { Call } from './state/call';

export type LanguageWish = StoreApi<{
  /** The caption language that this person wants the host to add. */
  language?: LanguageCode;
  /** They have put away the word that the meeting lacks theirs. */
  dismissed?: boolean;
}>;

export const hostAmong = (roster: readonly Participant[]): Participant | undefined =>
  roster.find(({ role }) => role === 'host');

/** The languages that people in the meeting ask for and that could be added, the most wanted first. */
export function requestedLanguages(roster: readonly Participant[], languages: readonly LanguageCode[]) {
  const askers = new Map<LanguageCode, Participant[]>();
  for (const person of roster) {
    if (person.asksFor) askers.set(person.asksFor, [...(askers.get(person.asksFor) ?? []), person]);
  }
  return [...askers]
    .filter(([language]) => languageProspect(language, languages, hostAmong(roster)) === 'possible')
    .map(([language, by]) => ({ language, by }))
    .sort((a, b) => b.by.length - a.by.length);
}

/** Carries a wish to the host whenever it can be heard, which may be long after it was made, and acts on the answer. */
export function followLanguageWish(call: Call, notices: Notices, language?: LanguageCode): LanguageWish {
  const wish: LanguageWish = createStore(() => ({ language }));
  /** What this connection has told the server. */
  let told: LanguageCode | null | undefined;

  function settle(notice: 'languageAdded' | 'languageDeclined') {
    // The server has dropped the request itself.
    told = null;
    wish.setState({ language: undefined, dismissed: true });
    notices.setState({ notice });
  }

  function follow() {
    const { phase, participants, links } = call.store.getState();
    if (phase.name !== 'meeting' || links.events !== 'up') {
      told = undefined;
      return;
    }
    const { meeting, self } = phase.seat;
    const wanted = wish.getState().language ?? null;
    const prospect = wanted && languageProspect(wanted, meeting.languages, hostAmong(participants));
    if (wanted && prospect === 'offered') {
      settle('languageAdded');
      call.setCaptionLanguage(wanted);
    } else if (prospect === 'declined') {
      settle('languageDeclined');
    } else if (prospect !== 'no_room' && wanted !== (told === undefined ? (self.asksFor ?? null) : told)) {
      told = wanted;
      call.ask('language.ask', { language: wanted }).catch(() => (told = undefined));
    }
  }

  call.store.subscribe(follow);
  wish.subscribe(follow);
  return wish;
}
