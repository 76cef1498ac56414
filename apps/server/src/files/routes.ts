import { Refusal, type SharedFile } from '@mvm/protocol';
import type { Api } from '../platform/api.ts';
import type { Member } from '../platform/callers.ts';
import { timestamp } from '../platform/clock.ts';
import { announcedBytes, readUpload } from '../platform/http/upload.ts';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, type Sockets } from '../platform/realtime/sockets.ts';
import type { Shelf } from './shelf.ts';
import type { FileRecords } from './store.ts';
import type { Uploaders } from './uploaders.ts';

interface Parts {
  io: Sockets;
  records: FileRecords;
  shelf: Shelf;
  uploaders: Uploaders;
}

export function fileRoutes({ clock, inTurn }: Platform, { route }: Api, parts: Parts): void {
  const { io, records, shelf, uploaders } = parts;

  route('listFiles', ({ caller }) => records.list(caller.meetingId, caller.until));

  route('openFile', async ({ caller, params }) => {
    const file = await records.find(caller.meetingId, params.fileId, caller.until);
    const bytes = file && (await shelf.read(file));
    if (!bytes) throw new Refusal('file_not_found');
    return { ...file, bytes };
  });

  async function findRepeated(caller: Member, uploadId: string | undefined): Promise<SharedFile | undefined> {
    if (uploadId === undefined) return undefined;
    const uploader = await uploaders.seatOf(caller);
    return uploader && records.findUpload(uploader, uploadId);
  }

  route('uploadFile', async ({ caller, request, query: { uploadId } }) => {
    const { meetingId } = caller;
    const earlier = await findRepeated(caller, uploadId);
    if (earlier) return earlier;
    await uploaders.check(caller);
    return shelf.reserve(meetingId, announcedBytes(request), async (slot) => {
      const { name, mimeType, bytes } = await readUpload(request);
      const sizeBytes = await slot.fill(bytes);
      return inTurn(meetingId, async () => {
        // The first attempt may have finished meanwhile.
        const stored = await findRepeated(caller, uploadId);
        if (stored) return stored;
        const uploader = await uploaders.confirm(caller);
        const file = await records.add({
          id: slot.id,
          meetingId,
          uploaderParticipantId: uploader.id,
          name,
          mimeType,
          sizeBytes,
          uploadId: uploadId ?? null,
          uploadedAt: timestamp(clock),
        });
        io.to(AUDIENCE.joined(meetingId)).emit('file.added', file);
        return file;
      });
    });
  });
}
