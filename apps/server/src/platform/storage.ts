import { mkdir, statfs } from 'node:fs/promises';
import { Refusal, type Capacity } from '@mvm/protocol';
import type { diskLevel } from './disk-reserve.ts';

/** Files can't take the database's part, so that uploads never silence chat. */
const DATABASE_SHARE = 0.1;
/** Out of the database's part, so that chat never keeps people from joining. */
const SEATS_SHARE = 0.02;

const full = () => new Refusal('storage_full', 'The server’s storage is full');

/**
 * Keeps what people send within the server's limit and the disk's. Uploads are refused first, then records, then seats.
 * Signing in and out, captions, the host's controls, ending and deleting are never held to either.
 */
export class Storage {
  constructor(
    private readonly databaseBytes: () => Promise<number>,
    private readonly databaseDisk: () => ReturnType<typeof diskLevel>,
    private readonly dataDir: string,
    private readonly capacity: Capacity,
  ) {}

  requireRoomOnDisk(): Promise<void> {
    return this.databaseDisk() === 'fine' ? Promise.resolve() : Promise.reject(full());
  }

  async requireRoomForRecord(): Promise<void> {
    await this.requireRoomOnDisk();
    await this.requireDatabaseBelow(DATABASE_SHARE - SEATS_SHARE);
  }

  async requireRoomForSeat(): Promise<void> {
    if (this.databaseDisk() === 'critical') throw full();
    await this.requireDatabaseBelow(DATABASE_SHARE);
  }

  /** `held` counts the files so far. Those still arriving are among its `bytes`, and may not be on the disk yet. */
  async requireRoomForFile(bytes: number, held: { bytes: number; arrivingBytes: number }): Promise<void> {
    const { storageBytes, spareDiskBytes } = this.capacity;
    await this.requireRoomOnDisk();
    if (held.bytes + bytes > (1 - DATABASE_SHARE) * storageBytes) throw full();
    // An upload to a bucket passes through the data folder too.
    await mkdir(this.dataDir, { recursive: true, mode: 0o700 });
    const { bavail, bsize } = await statfs(this.dataDir);
    if (bavail * bsize - held.arrivingBytes - bytes < spareDiskBytes) throw full();
  }

  private async requireDatabaseBelow(share: number): Promise<void> {
    if ((await this.databaseBytes()) >= share * this.capacity.storageBytes) throw full();
  }
}
