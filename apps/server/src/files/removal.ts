import { mayRemoveFile, Refusal } from '@mvm/protocol';
import type { Meetings } from '../meetings/meetings.ts';
import type { Api } from '../platform/api.ts';
import { scrubDeleted } from '../platform/database/database.ts';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, type Sockets } from '../platform/realtime/sockets.ts';
import type { Shelf } from './shelf.ts';
import type { FileRecords } from './store.ts';

interface Parts {
  io: Sockets;
  meetings: Meetings;
  records: FileRecords;
  shelf: Shelf;
}

/** A file can be removed for as long as it can be opened, so also after the meeting's end. */
export function fileRemoval({ chores, db, inTurn }: Platform, { route }: Api, parts: Parts): void {
  const { io, meetings, records, shelf } = parts;

  route('removeFile', async ({ caller: { meetingId, participant, until }, params: { fileId } }) => {
    await inTurn(meetingId, async () => {
      const file = await records.find(meetingId, fileId, until);
      if (!file) throw new Refusal('file_not_found');
      // The only member without a seat is the host.
      if (participant && !mayRemoveFile(file, participant)) throw new Refusal('forbidden');
      const meeting = await meetings.get(meetingId);
      if (meeting.presentedFile?.fileId === fileId) await meetings.present(meeting, null);
      await records.remove(file);
      io.to(AUDIENCE.joined(meetingId)).emit('file.removed', fileId);
    });
    // Nobody can open it now. If the store fails, the next sweep deletes the bytes.
    await chores.run('delete a removed file', () => shelf.sweep(meetingId));
    await scrubDeleted(db);
  });
}
