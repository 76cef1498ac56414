import type { Database, Tables } from '../platform/database/tables.ts';

type Entry = Tables['storedFiles'];

/**
 * What may be in the file store. An entry is made before its bytes and goes after them, so every server knows of every
 * upload under way, and no crash leaves bytes that nothing names.
 */
export class Ledger {
  constructor(private readonly db: Database) {}

  /** Gives the ids of those that were new. */
  async add(entries: Entry[]): Promise<string[]> {
    if (entries.length === 0) return [];
    const added = await this.db
      .insertInto('storedFiles')
      .values(entries)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    return added.map(({ id }) => id);
  }

  /** From now on its record keeps the file. Throws if it has lapsed. */
  async settle(id: string, bytes: number): Promise<void> {
    await this.db
      .updateTable('storedFiles')
      .set({ bytes, keepUntil: null })
      .where('id', '=', id)
      .where('keepUntil', 'is not', null)
      .returning('id')
      .executeTakeFirstOrThrow();
  }

  async lapse(now: string): Promise<void> {
    await this.db.updateTable('storedFiles').set({ keepUntil: null }).where('keepUntil', '<=', now).execute();
  }

  /** The ids that nothing keeps, in one meeting or in all. */
  async unwanted(meetingId?: string): Promise<string[]> {
    const rows = await this.of(meetingId)
      .select('id')
      .where('keepUntil', 'is', null)
      .where((eb) =>
        eb.not(
          eb.exists(
            eb.selectFrom('sharedFiles').select('sharedFiles.id').whereRef('sharedFiles.id', '=', 'storedFiles.id'),
          ),
        ),
      )
      .execute();
    return rows.map(({ id }) => id);
  }

  async remove(id: string): Promise<void> {
    await this.db.deleteFrom('storedFiles').where('id', '=', id).execute();
  }

  /** Of one meeting, or of all. */
  async usage(meetingId?: string): Promise<{ files: number; bytes: number; arrivingBytes: number }> {
    const { files, bytes, arrivingBytes } = await this.of(meetingId)
      .select(({ fn }) => [
        fn.countAll<number>().as('files'),
        fn.sum<number | null>('bytes').as('bytes'),
        fn.sum<number | null>('bytes').filterWhere('keepUntil', 'is not', null).as('arrivingBytes'),
      ])
      .executeTakeFirstOrThrow();
    return { files, bytes: bytes ?? 0, arrivingBytes: arrivingBytes ?? 0 };
  }

  private of(meetingId?: string) {
    const all = this.db.selectFrom('storedFiles');
    return meetingId ? all.where('meetingId', '=', meetingId) : all;
  }
}
