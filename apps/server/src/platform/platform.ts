import type { Capacity } from '@mvm/protocol';
import type { Bus } from './bus.ts';
import type { Chores } from './chores.ts';
import type { Clock } from './clock.ts';
import type { Database } from './database/tables.ts';
import type { Log } from './log.ts';
import type { Storage } from './storage.ts';
import type { InTurn } from './turns.ts';

/** What every feature builds on. */
export interface Platform {
  db: Database;
  bus: Bus;
  clock: Clock;
  chores: Chores;
  log: Log;
  capacity: Capacity;
  storage: Storage;
  /** Keyed by meeting id. A change to a meeting or its roster is checked, stored and announced within one turn. */
  inTurn: InTurn;
  /** Where people reach this server. */
  origin: () => string;
}
