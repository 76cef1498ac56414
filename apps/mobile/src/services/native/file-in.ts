import { File, type Directory } from 'expo-file-system';

/** Given the name by itself, Expo leaves `[`, `]` and `^` in the file's URI, which Android's parser then refuses. */
export const fileIn = (folder: Directory, name: string): File =>
  new File(`${folder.uri.replace(/\/$/, '')}/${encodeURIComponent(name)}`);
