import { CALENDAR_PATH, Refusal } from '@mvm/protocol';
import type { FastifyInstance } from 'fastify';
import type { LookUpCode } from '../meetings/code-lookup.ts';
import { requireNotEnded } from '../meetings/rules.ts';
import type { MeetingStore } from '../meetings/store.ts';
import type { Platform } from '../platform/platform.ts';

/** A plain address, since messengers' browsers drop a file that a page makes. It tells no more than the preview does. */
export function calendarDownload(
  app: FastifyInstance,
  { clock }: Platform,
  meetings: MeetingStore,
  lookUpCode: LookUpCode,
): void {
  app.get<{ Params: { code: string } }>(`${CALENDAR_PATH}:code.ics`, async (request, reply) => {
    void reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
    const meeting = await lookUpCode(request.params.code, request);
    requireNotEnded(meeting);
    const { id, code, startAt } = meeting;
    const series = await meetings.seriesOf(id);
    if (!startAt || !series) throw new Refusal('not_found', 'This meeting has no start time');
    // Only now, since every zone's rules come with it.
    const { calendarFile } = await import('./calendar-file.ts');
    return reply
      .type('text/calendar; charset=utf-8')
      .header('content-disposition', `attachment; filename="meeting-${code}.ics"`)
      .send(calendarFile({ ...meeting, startAt }, series, clock.now()));
  });
}
