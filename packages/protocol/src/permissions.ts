import type { Meeting, Participant } from './records.ts';

export const isPresenter = (meeting: Meeting, { id }: Participant): boolean => meeting.presenterParticipantId === id;

/** Whether someone may upload files and edit the note. */
export const mayContribute = (meeting: Meeting, participant: Participant): boolean =>
  meeting.everyoneContributes || participant.role === 'host' || isPresenter(meeting, participant);
