import type { FastifyBaseLogger, FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

export type Log = FastifyBaseLogger;

export interface LogOptions {
  /** A pino level. At `debug`, each request is logged by its route. */
  logLevel?: string;
  /** Where log lines go. Standard error by default. */
  logStream?: { write(line: string): void };
}

/** An error's message may quote its input, so only its kind and its place in the code are kept. */
function describeError({ name, code, stack = '' }: FastifyError) {
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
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
    // The fields in which the proxy plugins log URLs.
    redact: { paths: ['url', 'source', 'target'], remove: true },
  } satisfies FastifyServerOptions['logger'];
}
