import { KEEP_COPY_MS } from './keep-copy';
import type { TextFile } from './text-file';

export function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_COPY_MS);
  return Promise.resolve();
}
