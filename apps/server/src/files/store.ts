import { type Participant, ROUTES, type SharedFile, withoutReordering } from '@mvm/protocol';
import type { Database, Tables } from '../platform/database/tables.ts';
import { Ledger } from './ledger.ts';

type Row = Tables['sharedFiles'];

/** The records of shared files. Their bytes are in the file store. */
export class FileRecords {
  constructor(
    private readonly db: Database,
    private readonly origin: () => string,
  ) {}

  async add(row: Row): Promise<SharedFile> {
    await this.db.transaction().execute(async (db) => {
      await new Ledger(db).settle(row.id, row.sizeBytes);
      await db.insertInto('sharedFiles').values(row).execute();
    });
    return this.fromRow(row);
  }

  async remove({ id }: SharedFile): Promise<void> {
    await this.db.deleteFrom('sharedFiles').where('id', '=', id).execute();
  }

  /** Oldest first. `until` leaves out later files. */
  async list(meetingId: string, until: string | null): Promise<SharedFile[]> {
    const rows = await this.of(meetingId, until).selectAll().orderBy('uploadedAt').orderBy('id').execute();
    return rows.map((row) => this.fromRow(row));
  }

  async find(meetingId: string, id: string, until: string | null): Promise<SharedFile | undefined> {
    const row = await this.of(meetingId, until).selectAll().where('id', '=', id).executeTakeFirst();
    return row && this.fromRow(row);
  }

  /** Each sender's ids are their own, so another's can be neither taken nor guessed at. */
  async findUpload({ meetingId, id }: Participant, uploadId: string): Promise<SharedFile | undefined> {
    const row = await this.of(meetingId, null)
      .selectAll()
      .where('uploaderParticipantId', '=', id)
      .where('uploadId', '=', uploadId)
      .executeTakeFirst();
    return row && this.fromRow(row);
  }

  private of(meetingId: string, until: string | null) {
    const query = this.db.selectFrom('sharedFiles').where('meetingId', '=', meetingId);
    return until ? query.where('uploadedAt', '<=', until) : query;
  }

  private fromRow({ uploadId: _, ...row }: Row): SharedFile {
    return {
      ...row,
      // On the way out, so that it covers what earlier versions stored.
      name: withoutReordering(row.name),
      url: this.origin() + ROUTES.openFile.path.replace(':id', row.meetingId).replace(':fileId', row.id),
    };
  }
}
