import { Readable } from 'node:stream';
import { ERRORS, honestFileName, Refusal } from '@mvm/protocol';
import { describeExport, type DownloadRequest } from '@mvm/protocol/transcript';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLanguage } from '../meetings/rules.ts';
import type { MemberOf } from '../participants/members.ts';
import type { Api } from '../platform/api.ts';
import type { Member } from '../platform/callers.ts';
import { sendDownload } from '../platform/http/download.ts';
import { bearerToken } from '../platform/http/route.ts';
import type { Platform } from '../platform/platform.ts';
import { hashToken } from '../platform/tokens.ts';
import { Contents } from './contents.ts';
import { exportLine } from './export-line.ts';
import { writeExport } from './export.ts';
import { Tickets } from './tickets.ts';

/** For each token. One who saves all of a meeting's files taps slower than this. */
const TICKETS_PER_MINUTE = 60;
/** Of all its tickets together. A web view fetches each twice. */
export const USES_PER_MINUTE = 2 * TICKETS_PER_MINUTE;

/** A person reads this, in a browser that has nothing else of the app. */
const NO_LONGER = 'This download link no longer works. Go back to the meeting, and save again.';

interface Parts {
  app: FastifyInstance;
  meetings: Meetings;
  memberOf: MemberOf;
}

const secretOf = ({ query }: FastifyRequest) => String((query as { ticket?: unknown }).ticket);

/** A web view that can't read a header's file name takes the address's. Proxies log that, so it has only the ending. */
const pathOf = (name: string, secret: string) =>
  `/downloads/meeting${/\.\w{1,8}$/.exec(name)?.[0] ?? ''}?ticket=${secret}`;

/** A meeting's record, and its files and exports at addresses that any browser can fetch. */
export function addDownloads(platform: Platform, { route, rateLimit }: Api, { app, meetings, memberOf }: Parts): void {
  const tickets = new Tickets(platform);
  const issued = rateLimit(TICKETS_PER_MINUTE, (request) => bearerToken(request) ?? '');
  const holders = new WeakMap<FastifyRequest, string>();
  const used = rateLimit(USES_PER_MINUTE, (request) => holders.get(request) ?? '');
  const inLine = exportLine((scope, request) =>
    writeExport(new Contents(route, { ...scope, participant: undefined }), request),
  );

  route('getRecord', async ({ caller: { meetingId, until, participant } }) => ({
    ...(await meetings.get(meetingId)),
    until,
    self: participant,
  }));

  /** Refuses now what the download would refuse, while the app can still say why. */
  async function describe(caller: Member, request: DownloadRequest) {
    const contents = new Contents(route, caller);
    if (request.kind === 'file') {
      const file = (await contents.files()).find(({ id }) => id === request.fileId);
      if (!file) throw new Refusal('file_not_found');
      return { name: honestFileName(file.name), mimeType: file.mimeType };
    }
    const meeting = await meetings.get(caller.meetingId);
    if (request.kind === 'note') return contents.note().then(() => describeExport(meeting, request));
    requireLanguage(meeting, request.language);
    const transcribing = (await contents.isTranscribing()) || undefined;
    return { ...describeExport(meeting, request), transcribing };
  }

  route('createDownload', async ({ caller, body, request }) => {
    await issued.spend(request);
    const description = await describe(caller, body);
    const tokenHash = hashToken(bearerToken(request) ?? '');
    const { secret, expiresAt } = await tickets.issue({ meetingId: caller.meetingId, tokenHash, request: body });
    return { ...description, path: pathOf(description.name, secret), expiresAt };
  });

  async function redeem(httpRequest: FastifyRequest) {
    const ticket = await tickets.find(secretOf(httpRequest));
    if (!ticket) throw new Refusal('not_found');
    const { meetingId, tokenHash, request } = ticket;
    holders.set(httpRequest, tokenHash);
    await used.spend(httpRequest);
    const member = await memberOf(tokenHash, meetingId);
    if (request.kind === 'file') return new Contents(route, member).file(request.fileId);
    const { bytes, ...description } = await inLine(tokenHash, member, request);
    return { ...description, sizeBytes: bytes.length, bytes: Readable.from([bytes]) };
  }

  app.get('/downloads/:name', async (request, reply) => {
    void reply.header('cache-control', 'no-store').header('x-robots-tag', 'noindex');
    try {
      return await sendDownload(reply, await redeem(request));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const text = error.code === 'rate_limited' ? error.message : NO_LONGER;
      return reply.status(ERRORS[error.code].status).type('text/plain; charset=utf-8').send(text);
    }
  });
}
