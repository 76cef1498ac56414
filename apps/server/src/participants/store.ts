import type { LanguageCode, Participant } from '@mvm/protocol';
import { flag, type Database, type Tables, type Write } from '../platform/database/tables.ts';

type Row = Tables['participants'];

/** When someone was first let in, and when they last left. Null if never, and while they are back. */
export type Attendance = Pick<Row, 'admittedAt' | 'leftAt'>;

const PRESENT = ['waiting', 'joined'] as const;

const toRow = (participant: Participant) => ({
  ...participant,
  micOn: flag(participant.micOn),
  camOn: flag(participant.camOn),
  handRaisedAt: participant.handRaisedAt ?? null,
  allowedToSpeak: flag(participant.allowedToSpeak),
  alsoReads: participant.alsoReads ? JSON.stringify(participant.alsoReads) : null,
  away: flag(participant.away),
});

const languagesIn = (json: string | null) => JSON.parse(json ?? '[]') as LanguageCode[];

/** What few people have is left out for the rest, since every snapshot lists everyone. */
const fromRow = ({ admittedAt, leftAt, handRaisedAt, allowedToSpeak, alsoReads, away, ...row }: Row): Participant => ({
  ...row,
  micOn: row.micOn === 1,
  camOn: row.camOn === 1,
  ...(handRaisedAt !== null && { handRaisedAt }),
  ...(allowedToSpeak === 1 && { allowedToSpeak: true }),
  ...(alsoReads !== null && { alsoReads: languagesIn(alsoReads) }),
  ...(away === 1 && { away: true }),
});

export class ParticipantStore {
  constructor(private readonly db: Database) {}

  /** A removal is final, even against a server that was paused for longer than its turn lasts. */
  async save(participant: Participant, attendance: Attendance, alongside?: Write): Promise<void> {
    const { id, ...row } = { ...toRow(participant), ...attendance };
    await this.db.transaction().execute(async (db) => {
      await db
        .insertInto('participants')
        .values({ id, ...row })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row).where('participants.status', '!=', 'removed'))
        .returning('id')
        .executeTakeFirstOrThrow();
      await alongside?.(db);
    });
  }

  async find(id: string): Promise<Participant | undefined> {
    const row = await this.all().where('id', '=', id).executeTakeFirst();
    return row && fromRow(row);
  }

  async findHost(meetingId: string): Promise<Participant | undefined> {
    const row = await this.all().where('meetingId', '=', meetingId).where('role', '=', 'host').executeTakeFirst();
    return row && fromRow(row);
  }

  async attendance(id: string): Promise<Attendance> {
    const row = await this.db
      .selectFrom('participants')
      .select(['admittedAt', 'leftAt'])
      .where('id', '=', id)
      .executeTakeFirst();
    return row ?? { admittedAt: null, leftAt: null };
  }

  /** Everyone who was ever let in, and those who wait now. */
  async roster(meetingId: string): Promise<Participant[]> {
    const rows = await this.all()
      .where('meetingId', '=', meetingId)
      .where((eb) => eb('admittedAt', 'is not', null).or('status', '=', 'waiting'))
      .execute();
    return rows.map(fromRow);
  }

  /** How many are in the meeting or wait for it, and how many are on its roster. */
  headcount(meetingId: string): Promise<{ atOnce: number; inAll: number }> {
    return this.db
      .selectFrom('participants')
      .select(({ fn }) => [
        fn.countAll<number>().filterWhere('status', 'in', PRESENT).as('atOnce'),
        fn.countAll<number>().as('inAll'),
      ])
      .where('meetingId', '=', meetingId)
      .where((eb) => eb('admittedAt', 'is not', null).or('status', '=', 'waiting'))
      .executeTakeFirstOrThrow();
  }

  /** Those who wait in, or have joined, any meeting that has not ended. */
  async presentAnywhere(): Promise<Participant[]> {
    const open = this.db.selectFrom('meetings').select('id').where('state', '!=', 'ended');
    return (await this.all().where('status', 'in', PRESENT).where('meetingId', 'in', open).execute()).map(fromRow);
  }

  async readLanguages(meetingId: string): Promise<LanguageCode[]> {
    const rows = await this.db
      .selectFrom('participants')
      .select(['captionLanguage', 'alsoReads'])
      .distinct()
      .where('meetingId', '=', meetingId)
      .where('status', '=', 'joined')
      .execute();
    return [...new Set(rows.flatMap((row) => [row.captionLanguage, ...languagesIn(row.alsoReads)]))].sort();
  }

  /** The caption language of each of these participants. */
  async languagesOf(ids: string[]): Promise<Record<string, LanguageCode>> {
    const rows = await this.db
      .selectFrom('participants')
      .select(['id', 'captionLanguage'])
      .where('id', 'in', ids)
      .execute();
    return Object.fromEntries(rows.map(({ id, captionLanguage }) => [id, captionLanguage]));
  }

  /** The id of someone in the meeting whose microphone is on, if there is anyone. */
  async anyOpenMicrophone(meetingId: string): Promise<string | undefined> {
    const row = await this.db
      .selectFrom('participants')
      .select('id')
      .where('meetingId', '=', meetingId)
      .where('status', '=', 'joined')
      .where('micOn', '=', 1)
      .limit(1)
      .executeTakeFirst();
    return row?.id;
  }

  private all() {
    return this.db.selectFrom('participants').selectAll().orderBy('joinedAt').orderBy('id');
  }
}
