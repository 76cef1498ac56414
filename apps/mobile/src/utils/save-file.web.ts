import type { TextFile } from './text-file';

/** Safari reads the file some time after the click. */
const KEEP_URL_MS = 60_000;

export function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
  return Promise.resolve();
}
