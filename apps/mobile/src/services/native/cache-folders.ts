import { randomUUID } from 'expo-crypto';
import { Directory, type File, Paths } from 'expo-file-system';

const OWN = 'meeting-files';
/** Where expo-document-picker copies what is picked. */
const PICKED = 'DocumentPicker';

export function remove(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/** A folder for one file, which is to be removed after use. */
export function newCacheFolder(): Directory {
  const folder = new Directory(Paths.cache, OWN, randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

// As the app starts: what an earlier run had no chance to remove.
try {
  for (const name of [OWN, PICKED]) remove(new Directory(Paths.cache, name));
} catch {
  // The next start tries again.
}
