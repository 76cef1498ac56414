import { meetingLink, type LanguageCode, type Meeting, type PresentedFile, type Repeats } from '@mvm/protocol';
import { flag, type Database, type Tables, type Write } from '../platform/database/tables.ts';
import { handCodeBack, releaseCode } from './links.ts';
import { deleteLongContent } from './long-content.ts';

type Row = Tables['meetings'];

/** What the server knows of a meeting's schedule beyond the record. */
export type Series = Pick<Row, 'firstStartAt' | 'formerStartAt' | 'revision'>;

function toRow({ link, endedAs, languages, autoAdmit, everyoneContributes, presentedFile, repeats, ...rest }: Meeting) {
  return {
    ...rest,
    languages: JSON.stringify(languages),
    autoAdmit: flag(autoAdmit),
    everyoneContributes: flag(everyoneContributes),
    listenersMuted: flag(rest.listenersMuted),
    presentedFile: JSON.stringify(presentedFile),
    repeats: repeats ? JSON.stringify(repeats) : null,
  };
}

export class MeetingStore {
  constructor(
    private readonly db: Database,
    private readonly origin: () => string,
  ) {}

  /** False if the code is taken. */
  async add(meeting: Meeting, requestId: string | undefined): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await this.db
      .insertInto('meetings')
      .values({ ...toRow(meeting), firstStartAt: meeting.startAt, revision: 0, requestId })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
  }

  /** The link and the terms pass from an ended meeting to the next. Run it in a transaction. */
  succession(endedId: string, next: Meeting, firstStartAt: string | null): Write {
    return async (db) => {
      const { revision } = await releaseCode(db, endedId);
      await db
        .insertInto('meetings')
        .values({ ...toRow(next), firstStartAt, revision: revision + 1 })
        .execute();
      const list = await db.selectFrom('termLists').selectAll().where('meetingId', '=', endedId).executeTakeFirst();
      if (list)
        await db
          .insertInto('termLists')
          .values({ ...list, meetingId: next.id })
          .execute();
    };
  }

  /** Counts an edit. */
  revision(id: string, changes?: Partial<Series>): Write {
    return (db) =>
      db
        .updateTable('meetings')
        .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
        .where('id', '=', id)
        .execute();
  }

  forgetFormerStart(id: string): Write {
    return (db) => db.updateTable('meetings').set({ formerStartAt: null }).where('id', '=', id).execute();
  }

  /** An ending is final, even against a server that was paused for longer than its turn lasts. */
  async save(meeting: Meeting, alongside?: Write): Promise<void> {
    const { id, ...row } = toRow(meeting);
    const update: Write = (db) =>
      db
        .updateTable('meetings')
        .set(row)
        .where('id', '=', id)
        .where('state', '!=', 'ended')
        .returning('id')
        .executeTakeFirstOrThrow();
    await (alongside ? this.db.transaction().execute((db) => update(db).then(() => alongside(db))) : update(this.db));
  }

  async delete(ids: string[]): Promise<void> {
    await deleteLongContent(this.db, ids);
    await this.db.transaction().execute(async (db) => {
      const deleted = await db.deleteFrom('meetings').where('id', 'in', ids).returning(['code', 'revision']).execute();
      for (const row of deleted) await handCodeBack(db, row);
    });
  }

  async seriesOf(id: string): Promise<Series | undefined> {
    return this.db
      .selectFrom('meetings')
      .select(['firstStartAt', 'formerStartAt', 'revision'])
      .where('id', '=', id)
      .executeTakeFirst();
  }

  async createdBy(hostUserId: string, requestId: string): Promise<string | undefined> {
    const row = await this.db
      .selectFrom('meetings')
      .select('id')
      .where('hostUserId', '=', hostUserId)
      .where('requestId', '=', requestId)
      .executeTakeFirst();
    return row?.id;
  }

  async find(id: string): Promise<Meeting | undefined> {
    return (await this.where('id', id))[0];
  }

  /** The latest of the meetings that have had this code. */
  async findByCode(code: string): Promise<Meeting | undefined> {
    return (await this.where('code', code))[0];
  }

  hostedBy(userId: string): Promise<Meeting[]> {
    return this.where('hostUserId', userId);
  }

  live(): Promise<Meeting[]> {
    return this.where('state', 'live');
  }

  async liveIds(): Promise<string[]> {
    return (await this.db.selectFrom('meetings').select('id').where('state', '=', 'live').execute()).map(
      ({ id }) => id,
    );
  }

  async count(column: 'hostUserId' | 'state', value: string): Promise<number> {
    const { count } = await this.db
      .selectFrom('meetings')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where(column, '=', value)
      .executeTakeFirstOrThrow();
    return count;
  }

  /** The ids of live meetings that have had nobody in them since `time`. */
  async emptySince(time: string, onlyId?: string): Promise<string[]> {
    const rows = await this.ids(onlyId)
      .where('state', '=', 'live')
      .where('startedAt', '<=', time)
      .where((meeting) =>
        meeting.not(
          meeting.exists(
            meeting
              .selectFrom('participants')
              .select('participants.id')
              .whereRef('meetingId', '=', 'meetings.id')
              .where('admittedAt', 'is not', null)
              .where((eb) => eb('status', '=', 'joined').or('leftAt', '>', time)),
          ),
        ),
      )
      .execute();
    return rows.map(({ id }) => id);
  }

  /** The ids of repeating meetings that should have been started by `time`. */
  async repeatingDueBy(time: string, onlyId?: string): Promise<string[]> {
    const rows = await this.ids(onlyId)
      .where('state', '=', 'scheduled')
      .where('repeats', 'is not', null)
      .where('startAt', '<=', time)
      .execute();
    return rows.map(({ id }) => id);
  }

  /** Whether anyone has been in it since its start. */
  async wasEntered({ id, startedAt }: Meeting): Promise<boolean> {
    const someone = await this.db
      .selectFrom('participants')
      .select('id')
      .where('meetingId', '=', id)
      .where('admittedAt', 'is not', null)
      .where((eb) => eb('leftAt', 'is', null).or('leftAt', '>=', startedAt))
      .limit(1)
      .executeTakeFirst();
    return someone !== undefined;
  }

  private ids(onlyId: string | undefined) {
    const all = this.db.selectFrom('meetings').select('id');
    return onlyId ? all.where('id', '=', onlyId) : all;
  }

  private async where(column: 'id' | 'code' | 'hostUserId' | 'state', value: string): Promise<Meeting[]> {
    const rows = await this.db.selectFrom('meetings').selectAll().where(column, '=', value).execute();
    return rows.map(
      ({ listenersMuted, repeats, formerCode, firstStartAt, formerStartAt, revision, requestId, ...row }) => ({
        ...row,
        ...(listenersMuted === 1 && { listenersMuted: true }),
        ...(repeats !== null && { repeats: JSON.parse(repeats) as Repeats }),
        code: formerCode ?? row.code,
        link: meetingLink(this.origin(), formerCode ?? row.code),
        languages: JSON.parse(row.languages) as LanguageCode[],
        autoAdmit: row.autoAdmit === 1,
        everyoneContributes: row.everyoneContributes === 1,
        presentedFile: JSON.parse(row.presentedFile) as PresentedFile | null,
      }),
    );
  }
}
