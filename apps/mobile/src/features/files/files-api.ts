import { honestFileName, type SharedFile } from '@mvm/protocol';
import type { MemberAccess } from '@/features/meetings/member-access';
import { request } from '@/services/api';
import { failureCode } from '@/services/api/errors';
import { whileMoving, type TransferOptions } from '@/services/api/transfer';
import type { PickedFile } from './device/types';

/** Applied as a file comes into the app, so that nothing shows or saves it under a name that deceives. */
export const withHonestName = (file: SharedFile): SharedFile => ({ ...file, name: honestFileName(file.name) });

export const listFiles = async ({ server, meetingId: id, token }: MemberAccess): Promise<SharedFile[]> =>
  (await request('listFiles', { server, token, params: { id } })).map(withHonestName);

/** A file that has gone already counts as removed. */
export async function removeFile({ server, meetingId: id, token }: MemberAccess, fileId: string): Promise<void> {
  try {
    await request('removeFile', { server, token, params: { id, fileId } });
  } catch (error) {
    if (failureCode(error) !== 'file_not_found') throw error;
  }
}

export function uploadFile(
  { server, meetingId: id, token }: MemberAccess,
  { id: uploadId, file: { name, content } }: { id: string; file: PickedFile },
  options: TransferOptions,
): Promise<SharedFile> {
  const data = new FormData();
  // A field of its own, since no platform sends every filename as it is.
  data.append('name', name);
  data.append('file', content);
  return whileMoving(options, ({ signal, onProgress }) =>
    request(
      'uploadFile',
      { server, token, signal, params: { id }, query: { uploadId } },
      { data, timeout: 0, onUploadProgress: ({ progress = 0 }) => onProgress(progress) },
    ),
  );
}
