import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { MEETING_STORAGE, Refusal, type SharedFile } from '@mvm/protocol';
import { HOUR_MS } from '../platform/clock.ts';
import type { FileStore } from '../platform/file-store.ts';
import type { Platform } from '../platform/platform.ts';
import { createTurns } from '../platform/turns.ts';
import type { FileRecords } from './store.ts';

type FileKey = Pick<SharedFile, 'meetingId' | 'id'>;

/** Room for one upload. */
export interface Slot {
  id: string;
  fill(bytes: AsyncIterable<Uint8Array>): Promise<number>;
}

const keyOf = ({ meetingId, id }: FileKey) => `${meetingId}.${id}`;
const sumOf = (uploads: { bytes: number }[]) => uploads.reduce((sum, { bytes }) => sum + bytes, 0);

/** Keeps the stored bytes in step with the records: within the limits, and gone once no record names them. */
export class Shelf {
  /** Uploads that have no record yet, by key, with the most that each may take. */
  private readonly arriving = new Map<string, { meetingId: string; bytes: number }>();
  /** Not the meeting's turn, since all meetings share the server's room. */
  private readonly oneAtATime = createTurns();

  constructor(
    private readonly platform: Platform,
    private readonly records: FileRecords,
    private readonly store: FileStore,
  ) {
    platform.bus.on('meeting.deleted', ({ id }) => this.sweep(`${id}.`));
    platform.bus.on('content.expired', () => this.sweep());
    // Also runs at the start, for what a crash left.
    platform.chores.every(HOUR_MS, 'delete stray files', () => this.sweep());
  }

  /** Holds room for `use`, which fills the slot and adds its record. If it fails or finds another, nothing stays. */
  async reserve(meetingId: string, bytes: number, use: (slot: Slot) => Promise<SharedFile>): Promise<SharedFile> {
    const id = randomUUID();
    const key = keyOf({ meetingId, id });
    await this.oneAtATime('reserve', async () => {
      await this.requireRoom(meetingId, bytes);
      await this.platform.storage.requireRoomForFiles(sumOf([...this.arriving.values()]) + bytes);
      this.arriving.set(key, { meetingId, bytes });
    });
    try {
      const file = await use({ id, fill: (content) => this.store.put(key, content) });
      if (file.id !== id) await this.store.delete(key);
      return file;
    } catch (error) {
      await this.store.delete(key);
      throw error;
    } finally {
      this.arriving.delete(key);
    }
  }

  read(file: FileKey): Promise<Readable | undefined> {
    return this.store.get(keyOf(file));
  }

  private async requireRoom(meetingId: string, bytes: number): Promise<void> {
    const stored = await this.records.usage(meetingId);
    const others = [...this.arriving.values()].filter((upload) => upload.meetingId === meetingId);
    const total = stored.bytes + sumOf(others) + bytes;
    if (stored.files + others.length < MEETING_STORAGE.files && total <= MEETING_STORAGE.bytes) return;
    const megabytes = MEETING_STORAGE.bytes / 1024 ** 2;
    throw new Refusal('storage_full', `A meeting holds up to ${MEETING_STORAGE.files} files and ${megabytes} MB`);
  }

  private async sweep(prefix = ''): Promise<void> {
    const keys = await this.store.keys(prefix);
    if (keys.length === 0) return;
    // In this order, an upload that finishes meanwhile is in one or the other.
    const wanted = new Set([...this.arriving.keys(), ...(await this.records.everywhere()).map(keyOf)]);
    for (const key of keys) if (!wanted.has(key)) await this.store.delete(key);
  }
}
