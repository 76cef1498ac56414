import type { LanguageCode, Participant } from '@mvm/protocol';
import { flag, type Database, type Tables, type Write } from '../platform/database/tables.ts';

type Row = Tables['participants'];

/** When someone was first let in, and when they last left: null if never, and once they are back in. */
export type Attendance = Pick<Row, 'admittedAt' | 'leftAt' | 'admission'>;

const PRESENT = ['waiting', 'joined'] as const;

const toRow = ({ returning, ...participant }: Participant) => ({
  ...participant,
  micOn: flag(participant.micOn),
  camOn: flag(participant.camOn),
  handRaisedAt: participant.handRaisedAt ?? null,
  allowedToSpeak: flag(participant.allowedToSpeak),
  alsoReads: participant.alsoReads ? JSON.stringify(participant.alsoReads) : null,
  away: flag(participant.away),
  asksFor: participant.asksFor ?? null,
  declinedLanguages: participant.declinedLanguages ? JSON.stringify(participant.declinedLanguages) : null,
});

const languagesIn = (json: string | null) => JSON.parse(json ?? '[]') as LanguageCode[];

/** What few people have is left out for the rest, since every snapshot lists everyone. */
function fromRow({ admittedAt, leftAt, admission, firstSeatId, ...stored }: Row): Participant {
  const { handRaisedAt, allowedToSpeak, alsoReads, away, asksFor, declinedLanguages, ...row } = stored;
  return {
    ...row,
    micOn: row.micOn === 1,
    camOn: row.camOn === 1,
    ...(handRaisedAt !== null && { handRaisedAt }),
    ...(allowedToSpeak === 1 && { allowedToSpeak: true }),
    ...(alsoReads !== null && { alsoReads: languagesIn(alsoReads) }),
    ...(away === 1 && { away: true }),
    ...(row.status === 'waiting' && admittedAt !== null && { returning: true }),
    ...(asksFor !== null && { asksFor }),
    ...(declinedLanguages !== null && { declinedLanguages: languagesIn(declinedLanguages) }),
  };
}

export class ParticipantStore {
  constructor(private readonly db: Database) {}

  /** Only `allowBack` undoes a removal, which so holds even against a server that was paused for longer than its turn lasts. */
  async save(participant: Participant, attendance: Partial<Attendance>, alongside?: Write): Promise<void> {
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
      .select(['admittedAt', 'leftAt', 'admission'])
      .where('id', '=', id)
      .executeTakeFirst();
    return row ?? { admittedAt: null, leftAt: null, admission: null };
  }

  /** Records that one device holds both seats. */
  async linkSeats(db: Database, id: string, earlierId: string): Promise<void> {
    await db
      .updateTable('participants')
      .set({ firstSeatId: this.firstSeatOf(earlierId) })
      .where('id', '=', id)
      .execute();
  }

  /** This seat, and any other that its device is known to have taken in the meeting. */
  async seatsOfDevice({ id, meetingId }: Participant): Promise<Participant[]> {
    const rows = await this.all()
      .where('meetingId', '=', meetingId)
      .where((eb) => eb(eb.fn.coalesce('firstSeatId', 'id'), '=', this.firstSeatOf(id)))
      .execute();
    return rows.map(fromRow);
  }

  /** The guests who have left, or just this one, must wait on their return. */
  async withdrawAdmissions(meetingId: string, id?: string): Promise<void> {
    const left = this.db
      .updateTable('participants')
      .set({ admission: 'withdrawn' })
      .where('meetingId', '=', meetingId)
      .where('status', '=', 'left')
      .where('admission', 'is', null);
    await (id ? left.where('id', '=', id) : left).execute();
  }

  /** Undoes `withdrawAdmissions`, for when nobody is kept out any more. */
  async reinstateAdmissions(meetingId: string): Promise<void> {
    await this.db
      .updateTable('participants')
      .set({ admission: null })
      .where('meetingId', '=', meetingId)
      .where('admission', '=', 'withdrawn')
      .execute();
  }

  /** Whether someone who had been let in was removed, at or after this time if one is given. */
  async anyRemoved(meetingId: string, since = ''): Promise<boolean> {
    const removed = this.removed(meetingId).where('admittedAt', 'is not', null).where('leftAt', '>=', since);
    return (await removed.limit(1).executeTakeFirst()) !== undefined;
  }

  async allowBack(id: string): Promise<void> {
    await this.db
      .updateTable('participants')
      .set({ status: 'left', admission: 'granted' })
      .where('id', '=', id)
      .execute();
  }

  /** Those who were turned away without ever being let in. */
  async declined(meetingId: string): Promise<Participant[]> {
    return (await this.removed(meetingId).where('admittedAt', 'is', null).execute()).map(fromRow);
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

  private firstSeatOf(id: string) {
    return this.db
      .selectFrom('participants as seat')
      .select(({ fn }) => fn.coalesce('seat.firstSeatId', 'seat.id').as('id'))
      .where('seat.id', '=', id);
  }

  private removed(meetingId: string) {
    return this.all().where('meetingId', '=', meetingId).where('status', '=', 'removed');
  }

  private all() {
    return this.db.selectFrom('participants').selectAll().orderBy('joinedAt').orderBy('id');
  }
}
