import type { Capacity } from '@mvm/protocol';
import type { Bus } from './bus.ts';
import type { Chores } from './chores.ts';
import type { Clock } from './clock.ts';
import type { Cluster } from './cluster/cluster.ts';
import type { Database } from './database/tables.ts';
import type { Log } from './log.ts';
import type { Storage } from './storage.ts';
import type { InTurn } from './turns.ts';

/** What servers and workers both have. */
export interface Core {
  db: Database;
  cluster: Cluster;
  clock: Clock;
  chores: Chores;
  log: Log;
}

/** What every feature builds on. */
export interface Platform extends Core {
  bus: Bus;
  capacity: Capacity;
  storage: Storage;
  /** Keyed by meeting id. A change to a meeting or its roster is checked, stored and announced within one turn. */
  inTurn: InTurn;
  /** Where people reach this server. */
  origin: () => string;
}
