import type { Meeting } from '@mvm/protocol';
import { ParticipantStore } from '../participants/store.ts';
import type { Database } from '../platform/database/tables.ts';
import type { CaptionJob } from './captioner/captioner.ts';
import { termsOf } from './terms.ts';

/** What a captioner needs to know about a meeting. Undefined unless it is live. */
export async function describeJob(db: Database, meeting: Meeting | undefined): Promise<CaptionJob | undefined> {
  if (meeting?.state !== 'live' || !meeting.startedAt) return undefined;
  const { id: meetingId, startedAt, languages } = meeting;
  const readLanguages = await new ParticipantStore(db).readLanguages(meetingId);
  return { meetingId, startedAt, languages, readLanguages, terms: await termsOf(db, meetingId) };
}
