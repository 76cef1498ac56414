import { OPAQUE_TYPE } from '@mvm/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError, type FailureCode } from '@/services/api';
import { pathOf } from '@/services/api/client';
import { whileMoving, type TransferOptions } from '@/services/api/transfer';
import { newCacheFolder, remove } from '@/services/native/cache-folders';
import { fileIn } from '@/services/native/file-in';
import { KEEP_COPY_MS } from '@/utils/keep-copy';
import { nameOnDisk } from '../name-on-disk';
import type { FileDevice, LocalCopy } from './types';

const BY_STATUS: Partial<Record<string, FailureCode>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'file_not_found',
};

/** Straight to the disk: through axios, the bytes would be decoded on the thread that keeps the call alive. */
async function toDisk(
  url: string,
  name: string,
  watched: Required<TransferOptions>,
  token?: string,
): Promise<LocalCopy> {
  const folder = newCacheFolder();
  try {
    const { uri } = await File.downloadFileAsync(url, fileIn(folder, nameOnDisk(name)), {
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: watched.signal,
      onProgress: ({ bytesWritten, totalBytes }) => watched.onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    return { uri, release: () => remove(folder) };
  } catch (error) {
    remove(folder);
    // Expo gives a refusal's status only in its message.
    throw new ApiError(BY_STATUS[/status:? (\d+)/.exec(String(error))?.[1] ?? ''] ?? 'unreachable');
  }
}

export const device: FileDevice = {
  async pick() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return undefined;
    const { name, uri, mimeType: type = OPAQUE_TYPE } = asset;
    const copy = new File(uri);
    const content = { uri, name, type } as unknown as Blob;
    return { name, sizeBytes: copy.size, content, release: () => remove(copy) };
  },

  download: ({ server, meetingId: id, token }, file, options) =>
    toDisk(server + pathOf('openFile', { id, fileId: file.id }), file.name, options, token),

  async save(url, { name, mimeType }, onProgress) {
    const copy = await whileMoving({ onProgress }, (watched) => toDisk(url, name, watched));
    await shareAsync(copy.uri, { mimeType, dialogTitle: name }).finally(() => {
      setTimeout(() => copy.release(), KEEP_COPY_MS);
    });
  },
};
