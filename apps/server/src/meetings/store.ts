import { meetingLink, type LanguageCode, type Meeting, type PresentedFile } from '@mvm/protocol';
import { flag, type Database, type Tables } from '../platform/database/tables.ts';
import { deleteLongContent } from './long-content.ts';

type Row = Tables['meetings'];

function toRow({ link, languages, autoAdmit, everyoneContributes, presentedFile, ...rest }: Meeting): Row {
  return {
    ...rest,
    languages: JSON.stringify(languages),
    autoAdmit: flag(autoAdmit),
    everyoneContributes: flag(everyoneContributes),
    listenersMuted: flag(rest.listenersMuted),
    presentedFile: JSON.stringify(presentedFile),
  };
}

export class MeetingStore {
  constructor(
    private readonly db: Database,
    private readonly origin: () => string,
  ) {}

  /** False if the code is taken. */
  async add(meeting: Meeting): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await this.db
      .insertInto('meetings')
      .values(toRow(meeting))
      .onConflict((conflict) => conflict.column('code').doNothing())
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 1n;
  }

  /** An ending is final, even against a server that was paused for longer than its turn lasts. */
  async save(meeting: Meeting): Promise<void> {
    const { id, ...row } = toRow(meeting);
    await this.db
      .updateTable('meetings')
      .set(row)
      .where('id', '=', id)
      .where('state', '!=', 'ended')
      .returning('id')
      .executeTakeFirstOrThrow();
  }

  async delete(ids: string[]): Promise<void> {
    await deleteLongContent(this.db, ids);
    await this.db.deleteFrom('meetings').where('id', 'in', ids).execute();
  }

  async find(id: string): Promise<Meeting | undefined> {
    return (await this.where('id', id))[0];
  }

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
  async emptySince(time: string): Promise<string[]> {
    const rows = await this.db
      .selectFrom('meetings')
      .select('id')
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

  private async where(column: 'id' | 'code' | 'hostUserId' | 'state', value: string): Promise<Meeting[]> {
    const rows = await this.db.selectFrom('meetings').selectAll().where(column, '=', value).execute();
    return rows.map(({ listenersMuted, ...row }) => ({
      ...row,
      ...(listenersMuted === 1 && { listenersMuted: true }),
      link: meetingLink(this.origin(), row.code),
      languages: JSON.parse(row.languages) as LanguageCode[],
      autoAdmit: row.autoAdmit === 1,
      everyoneContributes: row.everyoneContributes === 1,
      presentedFile: JSON.parse(row.presentedFile) as PresentedFile | null,
    }));
  }
}
