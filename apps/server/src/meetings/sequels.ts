import { randomUUID } from 'node:crypto';
import type { Meeting } from '@mvm/protocol';
import { type Clock, timestamp } from '../platform/clock.ts';
import type { Write } from '../platform/database/tables.ts';
import { NOT_BEGUN } from './rules.ts';
import { nextStart, rescheduled } from './schedule.ts';
import type { MeetingStore } from './store.ts';

/** Works out which meeting follows another under its link. */
export class Sequels {
  constructor(
    private readonly clock: Clock,
    private readonly store: MeetingStore,
  ) {}

  /** At the given time. Without one, at the series' next, or at no set time. It exists once `write` has run. */
  async of(ended: Meeting, startAt?: string | null): Promise<{ meeting: Meeting; write: Write }> {
    const { clock } = this;
    const due = startAt ? undefined : await this.nextInSeries(ended, clock.now());
    const schedule = rescheduled({ ...ended, startAt: null }, { startAt: startAt ?? due?.startAt }, clock.now());
    const meeting = { ...ended, ...schedule, ...NOT_BEGUN, id: randomUUID(), createdAt: timestamp(clock) };
    return { meeting, write: this.store.succession(ended.id, meeting, due?.firstStartAt ?? schedule.startAt) };
  }

  /** Always later than this one's time, since a meeting that was held early is not held again. */
  async nextInSeries({ id, startAt, repeats }: Meeting, afterMs: number) {
    if (!repeats || !startAt) return undefined;
    const firstStartAt = (await this.store.seriesOf(id))?.firstStartAt ?? startAt;
    return { firstStartAt, startAt: nextStart(repeats, firstStartAt, Math.max(afterMs, Date.parse(startAt))) };
  }
}
