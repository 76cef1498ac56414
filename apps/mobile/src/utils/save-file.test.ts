import { expect, it, onTestFinished, vi } from 'vitest';
import { KEEP_COPY_MS } from './keep-copy';

const disk = vi.hoisted(() => new Map([['cache/meeting-files/old/Note.txt', 'Left by a crash']]));
const shared = vi.hoisted(() => []);

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-sharing', () => ({ shareAsync: async (uri) => shared.push(disk.get(uri)) }));
vi.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    write = (text) => disk.set(this.uri, text);
    delete() {
      for (const uri of disk.keys()) if (uri.startsWith(this.uri)) disk.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
});

it('leaves no saved file in a phone’s cache', async () => {
  const { saveFile } = await import('./save-file.native');
  expect(disk.size).toBe(0);

  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  await saveFile({ name: 'Note.txt', mimeType: 'text/plain', text: 'Agenda' });
  expect([shared, disk.size]).toEqual([['Agenda'], 1]);
  vi.advanceTimersByTime(KEEP_COPY_MS);
  expect(disk.size).toBe(0);
});
