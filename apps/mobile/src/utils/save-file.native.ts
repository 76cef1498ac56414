import { shareAsync } from 'expo-sharing';
import { newCacheFolder, remove } from '@/services/native/cache-folders';
import { fileIn } from '@/services/native/file-in';
import { KEEP_COPY_MS } from './keep-copy';
import type { TextFile } from './text-file';

/** Offers the file to the system's sheet, from where it can be saved or opened in another app. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const folder = newCacheFolder();
  try {
    const file = fileIn(folder, name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  } finally {
    setTimeout(() => remove(folder), KEEP_COPY_MS);
  }
}
