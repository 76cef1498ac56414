import { TICKET_MINUTES, type DownloadRequest } from '@mvm/protocol/transcript';
import { MINUTE_MS, timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { hashToken, newToken } from '../platform/tokens.ts';

export interface Ticket {
  meetingId: string;
  /** Of whoever asked. The ticket gives no more than that token would, at the time when it is used. */
  tokenHash: string;
  request: DownloadRequest;
}

/** Stand in for a token where a browser can send none. They are stored, since any server may get the download. */
export class Tickets {
  constructor(private readonly platform: Platform) {
    const { chores, clock, db } = platform;
    chores.everyOnOneServer(MINUTE_MS, 'delete expired download tickets', () =>
      db.deleteFrom('downloadTickets').where('expiresAt', '<=', timestamp(clock)).execute(),
    );
  }

  async issue({ request, ...holder }: Ticket): Promise<{ secret: string; expiresAt: string }> {
    const { clock, db } = this.platform;
    const secret = newToken();
    const expiresAt = timestamp(clock, TICKET_MINUTES * MINUTE_MS);
    await db
      .insertInto('downloadTickets')
      .values({ ...holder, ticketHash: hashToken(secret), request: JSON.stringify(request), expiresAt })
      .execute();
    return { secret, expiresAt };
  }

  /** Using a ticket doesn't spend it: a web view fetches an address, and then has the system fetch it again. */
  async find(secret: string): Promise<Ticket | undefined> {
    const { clock, db } = this.platform;
    const row = await db
      .selectFrom('downloadTickets')
      .select(['meetingId', 'tokenHash', 'request'])
      .where('ticketHash', '=', hashToken(secret))
      .where('expiresAt', '>', timestamp(clock))
      .executeTakeFirst();
    return row && { ...row, request: JSON.parse(row.request) as DownloadRequest };
  }
}
