import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { MEETING_STORAGE, Refusal, type SharedFile } from '@mvm/protocol';
import { MINUTE_MS, timestamp } from '../platform/clock.ts';
import type { FileStore } from '../platform/file-store/file-store.ts';
import { LONGEST_REQUEST_MS } from '../platform/http/deadlines.ts';
import type { Platform } from '../platform/platform.ts';
import { FileKeys } from './keys.ts';
import { Ledger } from './ledger.ts';
import type { FileRecords } from './store.ts';

/** Room for one upload. */
export interface Slot {
  id: string;
  fill(bytes: AsyncIterable<Uint8Array>): Promise<number>;
}

/** An upload that has no record by now was on a server that died. */
export const SLOT_MS = LONGEST_REQUEST_MS + 5 * MINUTE_MS;

/** Keeps the stored bytes in step with the records: within the limits, and gone once no record names them. */
export class Shelf {
  private readonly ledger: Ledger;

  constructor(
    private readonly platform: Platform,
    private readonly records: FileRecords,
    private readonly store: FileStore,
  ) {
    this.ledger = new Ledger(platform.db);
    platform.bus.on('meeting.deleted', ({ id }) => this.sweep(id));
    platform.bus.on('content.expired', () => this.sweep());
    // For what a crash left, or the store failed to delete.
    platform.chores.everyOnOneServer(MINUTE_MS, 'delete unwanted files', async () => {
      await this.ledger.lapse(timestamp(platform.clock));
      await this.sweep();
    });
  }

  /** Holds room for `use`, which fills the slot and adds its record. If it fails or finds another, nothing stays. */
  async reserve(meetingId: string, bytes: number, use: (slot: Slot) => Promise<SharedFile>): Promise<SharedFile> {
    const { chores, clock, inTurn, storage } = this.platform;
    const id = randomUUID();
    // Not the meeting's turn, since all meetings share the server's room.
    await inTurn('room for files', async () => {
      await this.requireRoom(meetingId, bytes);
      await storage.requireRoomForFile(bytes, await this.ledger.usage());
      await this.ledger.add([{ id, meetingId, bytes, keepUntil: timestamp(clock, SLOT_MS) }]);
    });
    try {
      return await use({ id, fill: async (content) => this.store.put(await this.keyOf(id), content) });
    } finally {
      // The database is asked, since a commit whose answer was lost has made the record all the same.
      await chores.run('delete a failed upload', async () => {
        if (!(await this.records.find(meetingId, id, null))) await this.discard(id);
      });
    }
  }

  async read({ id }: SharedFile): Promise<Readable | undefined> {
    return this.store.get(await this.keyOf(id));
  }

  private async keyOf(id: string): Promise<string> {
    return (await FileKeys.load(this.platform.db)).of(id);
  }

  private async requireRoom(meetingId: string, bytes: number): Promise<void> {
    const held = await this.ledger.usage(meetingId);
    if (held.files < MEETING_STORAGE.files && held.bytes + bytes <= MEETING_STORAGE.bytes) return;
    const megabytes = MEETING_STORAGE.bytes / 1024 ** 2;
    throw new Refusal('storage_full', `A meeting holds up to ${MEETING_STORAGE.files} files and ${megabytes} MB`);
  }

  /** Deletes the bytes that no record names, in one meeting or in all. */
  async sweep(meetingId?: string): Promise<void> {
    for (const id of await this.ledger.unwanted(meetingId)) await this.discard(id);
  }

  private async discard(id: string): Promise<void> {
    await this.store.delete(await this.keyOf(id));
    await this.ledger.remove(id);
  }
}
