import type { SharedFile } from './files.ts';
import type { Meeting, Participant } from './records.ts';

export const isPresenter = (meeting: Meeting, { id }: Participant): boolean => meeting.presenterParticipantId === id;

/** The host and the presenter, whom no limit on the others holds back. */
export const leads = (meeting: Meeting, participant: Participant): boolean =>
  participant.role === 'host' || isPresenter(meeting, participant);

/** Whether someone may upload files and edit the note. */
export const mayContribute = (meeting: Meeting, participant: Participant): boolean =>
  meeting.everyoneContributes || leads(meeting, participant);

export const mayRemoveFile = (file: SharedFile, { id, role }: Participant): boolean =>
  role === 'host' || file.uploaderParticipantId === id;

export const mayUnmute = (meeting: Meeting, participant: Participant): boolean =>
  !meeting.listenersMuted || participant.allowedToSpeak === true || leads(meeting, participant);
