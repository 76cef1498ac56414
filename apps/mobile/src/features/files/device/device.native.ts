import { OPAQUE_TYPE } from '@mvm/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ApiError, type FailureCode } from '@/services/api';
import { pathOf } from '@/services/api/client';
import { newCacheFolder, remove } from '@/services/native/cache-folders';
import { fileIn } from '@/services/native/file-in';
import { nameOnDisk } from '../name-on-disk';
import type { FileDevice } from './types';

const BY_STATUS: Partial<Record<string, FailureCode>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'file_not_found',
};

export const device: FileDevice = {
  async pick() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return undefined;
    const { name, uri, mimeType: type = OPAQUE_TYPE } = asset;
    const copy = new File(uri);
    const content = { uri, name, type } as unknown as Blob;
    return { name, sizeBytes: copy.size, content, release: () => remove(copy) };
  },

  // Straight to the disk: through axios, the bytes would be decoded on the thread that keeps the call alive.
  async download({ server, meetingId: id, token }, file, { signal, onProgress }) {
    const folder = newCacheFolder();
    try {
      const { uri } = await File.downloadFileAsync(
        server + pathOf('openFile', { id, fileId: file.id }),
        fileIn(folder, nameOnDisk(file.name)),
        {
          headers: { Authorization: `Bearer ${token}` },
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten / (file.sizeBytes || 1)),
        },
      );
      return { uri, release: () => remove(folder) };
    } catch (error) {
      remove(folder);
      // Expo gives a refusal's status only in its message.
      throw new ApiError(BY_STATUS[/status:? (\d+)/.exec(String(error))?.[1] ?? ''] ?? 'unreachable');
    }
  },

  handOver: ({ uri }, { name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
