import type { FastifyBaseLogger, FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

export type Log = FastifyBaseLogger;

export interface LogOptions {
  /** A pino level. At `debug`, each request is logged by its route. */
  logLevel?: string;
  /** Where log lines go. Standard error by default. */
  logStream?: { write(line: string): void };
}

/** An error's message may quote its input, so only its kind and its place in the code are kept. */
function describeError({ name = 'Error', code, message = '', stack = '' }: Partial<FastifyError>) {
  // The stack starts with the message, whose own lines may look like frames.
  const frames = stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter((line) => line.startsWith('    at '));
  return { type: name, code, message: '', stack: frames.join('\n') };
}

/** Logs hold no names, speech, codes, tokens or addresses. URLs can hold codes and tokens, so routes stand for them. */
export function loggerOptions({ logLevel = 'warn', logStream = process.stderr }: LogOptions) {
  return {
    level: logLevel,
    stream: logStream,
    base: null,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      err: describeError,
    },
    // The fields in which the proxy plugins log URLs, and the multipart plugin headers.
    redact: { paths: ['url', 'source', 'target', 'busboyOptions'], remove: true },
  } satisfies FastifyServerOptions['logger'];
}
