import { randomUUID } from 'node:crypto';
import type { Api } from '../platform/api.ts';
import { DAY_MS, HOUR_MS, timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';

/** An outage makes five reports on each device, and an office may share one address. */
export const ERROR_REPORTS_PER_MINUTE = 300;
const LANGUAGE_REQUESTS_PER_MINUTE = 30;
export const ERROR_REPORT_MS = 30 * DAY_MS;

/** What people and their apps send to the operator. */
export function reportRoutes({ db, clock, chores, storage }: Platform, { route, rateLimit }: Api): void {
  const errorReports = rateLimit(ERROR_REPORTS_PER_MINUTE);
  const languageRequests = rateLimit(LANGUAGE_REQUESTS_PER_MINUTE);

  route('reportError', async ({ body, request }) => {
    await errorReports.spend(request);
    await storage.requireRoomForRecord();
    await db
      .insertInto('errorReports')
      .values({ ...body, receivedAt: timestamp(clock) })
      // An app that missed the reply sends the same report again.
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  });

  route('requestLanguage', async ({ caller, body, request }) => {
    await languageRequests.spend(request);
    await storage.requireRoomForRecord();
    const languageRequest = {
      id: randomUUID(),
      userId: caller.user.id,
      language: body.language,
      note: body.note || null,
      sentAt: timestamp(clock),
    };
    await db.insertInto('languageRequests').values(languageRequest).execute();
    return languageRequest;
  });

  chores.everyOnOneServer(HOUR_MS, 'forget error reports', () =>
    db.deleteFrom('errorReports').where('receivedAt', '<=', timestamp(clock, -ERROR_REPORT_MS)).execute(),
  );
}
