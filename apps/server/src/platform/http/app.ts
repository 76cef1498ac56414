import helmet from '@fastify/helmet';
import { ERRORS, Refusal } from '@mvm/protocol';
import Fastify, { LogController, type FastifyInstance, type FastifyReply, type FastifyServerOptions } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { loggerOptions, type LogOptions } from '../log.ts';
import { asRefusal, refusalOfInput } from '../refusals.ts';
import { limitSlowRequests, LONGEST_REQUEST_MS } from './deadlines.ts';
import { describeApi } from './openapi.ts';
import { admitOnlyProxies, type ProxyOptions, trustProxy } from './proxies.ts';
import { securityHeaders } from './security-headers.ts';

export interface AppOptions extends LogOptions, ProxyOptions {}

/** The longest request is a pasted invitation: 8,000 characters, of up to 6 bytes each in JSON. */
const MAX_BODY_BYTES = 64 * 1024;

function refuse(reply: FastifyReply, error: unknown): void {
  const refusal = asRefusal(error, reply.log);
  void reply.status(ERRORS[refusal.code].status).type('application/json').send(refusal.body);
}

/** Bodies are JSON. An empty one counts as none whatever its type, since clients label empty POSTs in many ways. */
function acceptJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else
      void parseJson(request, body, (error, value) =>
        done(error && new Refusal('invalid_request', 'The body is not valid JSON'), value),
      );
  });
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
    done(body.length === 0 ? null : new Refusal('unsupported_media_type'));
  });
}

/** Fastify, with all that routes have in common. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const settings: FastifyServerOptions = {
    logger: loggerOptions(options),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: LONGEST_REQUEST_MS,
    trustProxy: trustProxy(options),
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => refuse(reply, error),
  };
  const app: FastifyInstance = Fastify({ ...settings, ...(options.tls && { https: options.tls }) });

  admitOnlyProxies(app, options);
  acceptJson(app);
  limitSlowRequests(app);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: refusalOfInput(result.error) };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, _request, reply) => refuse(reply, error));
  app.setNotFoundHandler((_request, reply) => refuse(reply, new Refusal('not_found')));
  app.addHook('onResponse', (request, reply, done) => {
    request.log.debug({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'Answered');
    done();
  });

  await app.register(helmet, securityHeaders(options.publicUrl));
  await describeApi(app);
  return app;
}
