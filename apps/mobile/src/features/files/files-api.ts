import type { SharedFile } from '@mvm/protocol';
import type { MemberAccess } from '@/features/meetings/member-access';
import { request } from '@/services/api';
import { whileMoving, type TransferOptions } from '@/services/api/transfer';
import type { PickedFile } from './device/types';

export const listFiles = ({ server, meetingId: id, token }: MemberAccess): Promise<SharedFile[]> =>
  request('listFiles', { server, token, params: { id } });

export function uploadFile(
  { server, meetingId: id, token }: MemberAccess,
  { name, content }: PickedFile,
  options: TransferOptions,
): Promise<SharedFile> {
  const data = new FormData();
  // A field of its own, since no platform sends every filename as it is.
  data.append('name', name);
  data.append('file', content);
  return whileMoving(options, ({ signal, onProgress }) =>
    request(
      'uploadFile',
      { server, token, signal, params: { id } },
      { data, timeout: 0, onUploadProgress: ({ progress = 0 }) => onProgress(progress) },
    ),
  );
}
