import type { Meeting } from '@mvm/protocol';
import { ParticipantStore } from '../participants/store.ts';
import type { Database } from '../platform/database/tables.ts';
import type { CaptionJob, Hearing } from './captioner/captioner.ts';
import { termsOf } from './terms.ts';

/** Whether a microphone has opened, whose owner's language the job may lack. */
export const hasNewSpeaker = ({ speakerIds }: Hearing, known: string[]): boolean =>
  speakerIds.some((id) => !known.includes(id));

/** What a captioner needs to know about a meeting and those who speak in it. Undefined unless it is live. */
export async function describeJob(
  db: Database,
  meeting: Meeting | undefined,
  speakerIds: string[] = [],
): Promise<CaptionJob | undefined> {
  if (meeting?.state !== 'live' || !meeting.startedAt) return undefined;
  const { id: meetingId, startedAt, languages } = meeting;
  const participants = new ParticipantStore(db);
  return {
    meetingId,
    startedAt,
    languages,
    readLanguages: await participants.readLanguages(meetingId),
    terms: await termsOf(db, meetingId),
    presenterId: meeting.presenterParticipantId ?? undefined,
    ownLanguages: speakerIds.length > 0 ? await participants.languagesOf(speakerIds) : undefined,
  };
}
