import { statfs } from 'node:fs/promises';
import { Refusal, type Capacity } from '@mvm/protocol';
import { sql } from 'kysely';
import type { Database } from './database/tables.ts';

/** Files can't take the database's part, so that uploads never silence chat. */
const DATABASE_SHARE = 0.1;
/** Out of the database's part, so that chat never keeps people from joining. */
const SEATS_SHARE = 0.02;

const full = () => new Refusal('storage_full', 'The server’s storage is full');

/** Keeps what people send within the server's limit. Signing in, captions, ending and deleting are never held to it. */
export class Storage {
  constructor(
    private readonly db: Database,
    private readonly dataDir: string,
    private readonly capacity: Capacity,
  ) {}

  requireRoomForRecord(): Promise<void> {
    return this.requireDatabaseBelow(DATABASE_SHARE - SEATS_SHARE);
  }

  requireRoomForSeat(): Promise<void> {
    return this.requireDatabaseBelow(DATABASE_SHARE);
  }

  /** `bytes` are those of every upload that has no record yet. */
  async requireRoomForFiles(bytes: number): Promise<void> {
    const { storageBytes, spareDiskBytes } = this.capacity;
    const { bavail, bsize } = await statfs(this.dataDir);
    if (bavail * bsize - bytes < spareDiskBytes) throw full();
    const { stored } = await this.db
      .selectFrom('sharedFiles')
      .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('stored'))
      .executeTakeFirstOrThrow();
    if ((stored ?? 0) + bytes > (1 - DATABASE_SHARE) * storageBytes) throw full();
  }

  private async requireDatabaseBelow(share: number): Promise<void> {
    const { rows } = await sql<{ bytes: number }>`
      select (page_count - freelist_count) * page_size as bytes
      from pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(this.db);
    if ((rows[0]?.bytes ?? 0) >= share * this.capacity.storageBytes) throw full();
  }
}
