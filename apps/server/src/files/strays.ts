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
  chores.every(HOUR_MS, 'find stray files', async () => {
    const keys = await FileKeys.load(db);
    const keepUntil = timestamp(clock, RETENTION_MS);
    let [forgotten, foreign] = [0, 0];
    for await (const page of store.keys()) {
      const { ownIds, foreignKeys } = keys.sort(page);
      forgotten += await new Ledger(db).add(ownIds.map((id) => ({ id, meetingId: null, bytes: 0, keepUntil })));
      foreign += foreignKeys.length;
    }
    if (forgotten > 0)
      log.warn({ files: forgotten }, 'Some stored files have no record, as after a restore. They go in 24 hours');
    if (foreign > 0)
      log.warn({ files: foreign }, 'The store holds another database’s files. "mvm foreign-files" can delete them');
  });
}
