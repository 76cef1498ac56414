import type { SharedFile } from './files.ts';
import type { LanguageCode } from './languages.ts';
import { MAX_MEETING_LANGUAGES } from './limits.ts';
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

/** What would come of asking the host for a caption language. */
export function languageProspect(
  language: LanguageCode,
  languages: readonly LanguageCode[],
  host: Participant | undefined,
): 'offered' | 'declined' | 'no_room' | 'possible' {
  if (languages.includes(language)) return 'offered';
  if (host?.declinedLanguages?.includes(language)) return 'declined';
  return languages.length < MAX_MEETING_LANGUAGES ? 'possible' : 'no_room';
}
