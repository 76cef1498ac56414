import type { Database } from '../platform/database/tables.ts';

const KEY = /^mvm\.[0-9a-f-]{36}\.[0-9a-f-]{36}$/;

/** A key names its database, so that a server on a new or wrong one takes none of a store's files for its own. */
export class FileKeys {
  private constructor(private readonly prefix: string) {}

  /** Not to be kept, since a restore gives the database its earlier id. */
  static async load(db: Database): Promise<FileKeys> {
    const { id } = await db.selectFrom('installation').select('id').executeTakeFirstOrThrow();
    return new FileKeys(`mvm.${id}.`);
  }

  of(fileId: string): string {
    return this.prefix + fileId;
  }

  /** What no server of this kind has stored is in neither list. */
  sort(keys: string[]): { ownIds: string[]; foreignKeys: string[] } {
    const files = keys.filter((key) => KEY.test(key));
    return {
      ownIds: files.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length)),
      foreignKeys: files.filter((key) => !key.startsWith(this.prefix)),
    };
  }
}
