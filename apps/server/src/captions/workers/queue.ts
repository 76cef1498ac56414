// What servers and workers agree on. Valkey stores only meetings' ids and statuses, and never what is said.
import type { TranslationRequest } from '@mvm/captions';
import type { CaptionLine } from '@mvm/protocol';
import type { ValkeyCluster } from '../../platform/cluster/valkey.ts';

/** It has a job for each live meeting, under the meeting's id, which runs for as long as the meeting does. */
export const QUEUE = 'meetings';

/** How often a worker reports a meeting's status, and servers read it. */
export const STATUS_EVERY_MS = 1000;
export const STATUS_LASTS_MS = 3 * STATUS_EVERY_MS;

export const statusKey = ({ prefix }: ValkeyCluster, meetingId: string): string => `${prefix}:captions:${meetingId}`;

/** Where the worker that has a meeting takes orders. */
export const ordersChannel = (meetingId: string): string => `orders:${meetingId}`;

/** Where each worker tells all servers, as often as its statuses, which directions it can't translate. */
export const UNTRANSLATED_CHANNEL = 'untranslated';
/** Where it tells them, as often, which languages its translators declare. */
export const DECLARED_CHANNEL = 'declared';
/** Where a server tells all workers of languages that a meeting is about to need. */
export const EXPECTED_CHANNEL = 'expected';

export type Question = { kind: 'translate'; request: TranslationRequest } | { kind: 'release' };

export type Order = { kind: 'refresh' } | { kind: 'retranslate'; line: CaptionLine } | (Question & { replyTo: string });

export interface Reply {
  translation?: string;
  /** The guards passed no translation. A reply with neither says that no translator answered. */
  isRefused?: boolean;
  /** The real reply is still to come. This is sent as often as a status. */
  isWorking?: boolean;
}
