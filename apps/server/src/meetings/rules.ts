import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, Refusal, type LanguageCode, type Meeting } from '@mvm/protocol';

export const NOT_BEGUN = {
  state: 'scheduled',
  presenterParticipantId: null,
  presentedFile: null,
  startedAt: null,
  endedAt: null,
} as const satisfies Partial<Meeting>;

export const newCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');

export function requireNotEnded(meeting: Meeting): void {
  if (meeting.state === 'ended') throw new Refusal('meeting_ended');
}

export function requireLive(meeting: Meeting): void {
  requireNotEnded(meeting);
  if (meeting.state === 'scheduled') throw new Refusal('meeting_not_started');
}

export function requireLanguage(meeting: Meeting, language: LanguageCode): void {
  if (!meeting.languages.includes(language)) throw new Refusal('language_not_in_meeting');
}

/** Live meetings, then those to come by their time, then those with no time or a past one, then ended ones. */
export function upcomingFirst(meetings: Meeting[], nowMs: number): Meeting[] {
  function rank({ state, startAt, createdAt, endedAt }: Meeting): [group: number, order: number] {
    if (state === 'live') return [0, -Date.parse(createdAt)];
    if (endedAt) return [3, -Date.parse(endedAt)];
    if (startAt && Date.parse(startAt) >= nowMs) return [1, Date.parse(startAt)];
    return [2, -Date.parse(startAt ?? createdAt)];
  }
  return meetings
    .map((meeting) => ({ meeting, rank: rank(meeting) }))
    .sort((a, b) => a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1])
    .map(({ meeting }) => meeting);
}
