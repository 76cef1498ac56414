import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal, ROUTES } from '@mvm/protocol';
import type { Caller, RouteBody, RouteName, RouteParams, RouteQuery, RouteReply } from '@mvm/protocol';
import { errorBody, ROUTE_SCHEMAS } from '@mvm/protocol/schemas';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';
import type { Identify, Member, Seat, Session } from '../callers.ts';
import { createTurns } from '../turns.ts';
import { DOWNLOAD_SCHEMA, sendDownload, type Download } from './download.ts';
import type { Description } from './openapi.ts';
import { addUploadRoute, UPLOAD_SCHEMA } from './upload.ts';

interface Callers {
  anyone: undefined;
  account: Session;
  seat: Seat;
  member: Member;
}

interface Call<Name extends RouteName> {
  caller: Callers[(typeof ROUTES)[Name]['caller']];
  params: RouteParams<Name>;
  query: RouteQuery<Name>;
  body: RouteBody<Name>;
  request: FastifyRequest;
}

/** The two routes that carry a file in place of JSON. The first one's handler reads it with `readUpload`. */
const UPLOAD = 'uploadFile' satisfies RouteName;
const DOWNLOAD = 'openFile' satisfies RouteName;

const FILE_SCHEMAS: Partial<Record<RouteName, Description>> = { [UPLOAD]: UPLOAD_SCHEMA, [DOWNLOAD]: DOWNLOAD_SCHEMA };

type Answer<Name extends RouteName> = Name extends typeof DOWNLOAD
  ? Promise<Download>
  : RouteReply<Name> extends undefined
    ? Promise<void>
    : Promise<RouteReply<Name>> | RouteReply<Name>;

/** Serves one of the protocol's routes. The handler runs only for the stated caller, with checked input. */
export interface AddRoute {
  <Name extends RouteName>(name: Name, handle: (call: Call<Name>) => Answer<Name>): void;
  /** What a route would answer a member, so that what is built from it follows the route's own rules. */
  read<Name extends Reading>(name: Name, call: Omit<Call<Name>, 'body' | 'request'>): Promise<Awaited<Answer<Name>>>;
}

type Reading = {
  [Name in RouteName]: (typeof ROUTES)[Name] extends { method: 'GET'; caller: 'member' } ? Name : never;
}[RouteName];

type Schemas = Partial<Record<'params' | 'query' | 'body' | 'reply', z.ZodType>>;

/** Routes whose bodies may pass the server's limit. A full list of terms in three-byte scripts takes 150 KiB. */
const BODY_BYTES: Partial<Record<RouteName, number>> = { setTerms: 256 * 1024 };

export const bearerToken = (request: Pick<FastifyRequest, 'headers'>): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

async function checkCaller(kind: Caller, request: FastifyRequest, identify: Identify): Promise<Callers[Caller]> {
  if (kind === 'anyone') return undefined;
  const token = bearerToken(request);
  if (!token) throw new Refusal('unauthorized');
  if (kind === 'account') return identify.account(token);
  const { id: meetingId } = request.params as { id: string };
  if (kind === 'member') return identify.member(token, meetingId);
  const seat = await identify.seat(token);
  if (seat.participant.meetingId !== meetingId) throw new Refusal('forbidden');
  return seat;
}

export function createRouter(app: FastifyInstance, identify: Identify): AddRoute {
  app.decorateRequest('caller');
  const inLine = createTurns();

  const handlers = new Map<RouteName, (call: never) => unknown>();

  function add<Name extends RouteName>(name: Name, handle: (call: Call<Name>) => Answer<Name>): void {
    handlers.set(name, handle);
    const { method, path, caller } = ROUTES[name];
    const { params, query, body, reply: answer }: Schemas = ROUTE_SCHEMAS[name];
    const success = name === DOWNLOAD ? {} : answer ? { 200: answer } : { 204: z.undefined() };
    const route: RouteOptions = {
      method,
      url: path,
      bodyLimit: BODY_BYTES[name],
      config: { describedAs: FILE_SCHEMAS[name] },
      schema: {
        operationId: name,
        security: caller === 'anyone' ? [] : [{ [caller]: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { ...success, '4xx': errorBody, '5xx': errorBody },
      },
      // Before the body is read, so that a stranger can't make the server parse one.
      onRequest: async (request, reply) => {
        void reply.header('cache-control', 'no-store');
        request.setDecorator('caller', await checkCaller(caller, request, identify));
      },
      handler: async (request, reply) => {
        const { params, query, body } = request;
        // A meeting's content is long, and a crowd asks for it together. One in each turn leaves room for other meetings.
        if (caller === 'member') await inLine(request.getDecorator<Member>('caller').meetingId, () => nextTurn());
        // The schemas and the hook above have made these what the route's types say.
        const call = { caller: request.getDecorator('caller'), params, query, body, request } as Call<typeof name>;
        const result: unknown = await Promise.resolve(handle(call));
        return name === DOWNLOAD
          ? sendDownload(reply, result as Download)
          : reply.status(answer ? 200 : 204).send(result);
      },
    };
    if (name === UPLOAD) addUploadRoute(app, route);
    else app.route(route);
  }

  const read = async (name: Reading, call: object) => await handlers.get(name)?.(call as never);
  return Object.assign(add, { read: read as AddRoute['read'] });
}
