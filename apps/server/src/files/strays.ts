import { RETENTION_MS } from '@mvm/protocol';
import { HOUR_MS, timestamp } from '../platform/clock.ts';
import type { FileStore } from '../platform/file-store/file-store.ts';
import type { Platform } from '../platform/platform.ts';
import { FileKeys } from './keys.ts';
import { Ledger } from './ledger.ts';

/**
 * Finds files that the database doesn't know. Its own, which a restored backup has forgotten, go a day later: time to
 * stop a trial of a backup that was pointed at the real store. Another database's are the operator's to delete.
 */
export function watchForStrays({ db, chores, clock, log }: Platform, store: FileStore): void {
  const ledger = new Ledger(db);

  /** Enters those that the ledger lacks, and counts them. */
  async function adopt(ids: string[], keys: FileKeys): Promise<number> {
    const keepUntil = timestamp(clock, RETENTION_MS);
    let count = 0;
    for (const id of await ledger.add(ids.map((id) => ({ id, meetingId: null, bytes: 0, keepUntil })))) {
      // It may have been deleted since it was listed.
      const bytes = await store.get(keys.of(id));
      bytes?.destroy();
      if (bytes) count++;
      else await ledger.remove(id);
    }
    return count;
  }

  chores.everyOnOneServer(HOUR_MS, 'find stray files', async () => {
    const keys = await FileKeys.load(db);
    let [forgotten, foreign] = [0, 0];
    for await (const page of store.keys()) {
      const { ownIds, foreignKeys } = keys.sort(page);
      forgotten += await adopt(ownIds, keys);
      foreign += foreignKeys.length;
    }
    if (forgotten > 0)
      log.warn({ files: forgotten }, 'Some stored files have no record, as after a restore. They go in 24 hours');
    if (foreign > 0)
      log.warn({ files: foreign }, 'The store holds another database’s files. "mvm foreign-files" can delete them');
  });
}
