import type { CaptionLine, Meeting, Participant } from '@mvm/protocol';

const START = new Date(0).toISOString();

export const aMeeting = (changes: Partial<Meeting> = {}): Meeting => ({
  id: 'meeting',
  code: 'ABCDEFGHJ',
  link: 'http://localhost/j/ABCDEFGHJ',
  title: 'Weekly sync',
  hostUserId: 'host',
  startAt: null,
  languages: ['en', 'ja'],
  autoAdmit: true,
  everyoneContributes: true,
  state: 'live',
  presenterParticipantId: null,
  presentedFile: null,
  createdAt: START,
  startedAt: START,
  endedAt: null,
  ...changes,
});

export const aParticipant = (changes: Partial<Participant> = {}): Participant => ({
  id: 'me',
  meetingId: 'meeting',
  userId: null,
  displayName: 'Yuki',
  captionLanguage: 'ja',
  role: 'attendee',
  status: 'joined',
  micOn: false,
  camOn: false,
  joinedAt: START,
  ...changes,
});

export const aLine = (changes: Partial<CaptionLine> = {}): CaptionLine => ({
  id: 'line',
  meetingId: 'meeting',
  speakerParticipantId: 'ann',
  sourceLanguage: 'en',
  sourceText: 'Good morning',
  translations: {},
  isFinal: true,
  offsetMs: 0,
  uncertain: false,
  ...changes,
});
