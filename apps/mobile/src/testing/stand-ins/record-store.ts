import type { CaptionLine, ChatMessage, Meeting, Participant, SharedFile, SharedNote, Term, User } from '@mvm/protocol';
import { EMPTY_NOTE_JSON } from '@mvm/protocol/note';
import { aMeeting, aParticipant } from '@/features/call/testing/records';

export const ORIGIN = 'https://meet.example';
export const CODE = 'ABCDEFGHJ';
export const LINK = `${ORIGIN}/j/${CODE}`;

export const HOST: User = {
  id: 'host',
  providerSubject: 'ann',
  displayName: 'Ann',
  createdAt: new Date(0).toISOString(),
};

/** One host's live meeting and all that it holds, in the shapes that the server returns. */
export class RecordStore {
  meeting: Meeting = aMeeting({ code: CODE, link: LINK, presenterParticipantId: 'ann' });
  participants: Participant[] = [
    aParticipant({ id: 'ann', userId: HOST.id, displayName: 'Ann', role: 'host', captionLanguage: 'en' }),
  ];
  /** Final lines. A line's cursor is its place here, from 1. */
  lines: CaptionLine[] = [];
  messages: ChatMessage[] = [];
  files: SharedFile[] = [];
  terms: Term[] = [];
  note: SharedNote = {
    meetingId: this.meeting.id,
    contentJson: EMPTY_NOTE_JSON,
    version: 0,
    updatedBy: null,
    updatedAt: null,
  };

  changeMeeting(changes: Partial<Meeting>): Meeting {
    return (this.meeting = { ...this.meeting, ...changes });
  }

  /** Changes a participant, or adds them. */
  putParticipant(id: string, changes: Partial<Participant>): Participant {
    const participant = aParticipant({ ...this.participant(id), ...changes, id });
    this.participants = [...this.participants.filter((other) => other.id !== id), participant];
    return participant;
  }

  participant(id: string): Participant | undefined {
    return this.participants.find((participant) => participant.id === id);
  }
}
