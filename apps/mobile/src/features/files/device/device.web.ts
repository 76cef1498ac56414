import { harmlessTypeOf } from '@mvm/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError } from '@/services/api';
import { exchange } from '@/services/api/client';
import { refusalOf } from '@/services/api/errors';
import type { FileDevice } from './types';

export const device: FileDevice = {
  async pick() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return undefined;
    const { name, file, uri } = asset;
    // The picker's URL is of the file's own type, so a page would run there as our site.
    URL.revokeObjectURL(uri);
    return { name, sizeBytes: file.size, content: file, release: () => undefined };
  },

  async download({ server, meetingId: id, token }, file, { signal, onProgress }) {
    const { status, data } = await exchange(
      'openFile',
      { server, token, signal, params: { id, fileId: file.id } },
      {
        responseType: 'blob',
        timeout: 0,
        validateStatus: null,
        onDownloadProgress: ({ loaded }) => onProgress(loaded / (file.sizeBytes || 1)),
      },
    );
    const blob = data as Blob;
    if (status !== 200) throw refusalOf(status, await new Response(blob).json().catch(() => undefined));
    // Such as a Wi-Fi sign-in page.
    if (blob.size !== file.sizeBytes) throw new ApiError('unreachable', status);
    const uri = URL.createObjectURL(new Blob([blob], { type: harmlessTypeOf(file) }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  // Messengers' browsers drop a `blob:` link. Without `download`, the page would start to unload, and leave the call.
  save(href, { name }) {
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },
};
