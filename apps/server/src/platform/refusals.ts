import { ERRORS, Refusal, type ErrorCode } from '@mvm/protocol';
import type { z } from 'zod';
import type { Log } from './log.ts';

/** The refusals that stand for the statuses of Fastify's and its plugins' own errors. */
const BY_STATUS: Partial<Record<number, ErrorCode>> = {
  403: 'not_found',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
};

const POSTGRES_DISK_FULL = '53100';
/** The system's and PostgreSQL's codes, and SQLite's message, since its driver doesn't always give a code. */
const DISK_FULL: unknown[] = ['ENOSPC', 'EDQUOT', POSTGRES_DISK_FULL, 'database or disk is full'];

const isErrorCode = (code: unknown): code is ErrorCode => typeof code === 'string' && code in ERRORS;

export function refusalOfInput({ issues: [issue] }: z.ZodError): Refusal {
  if (!issue) return new Refusal('invalid_request');
  if (issue.code === 'custom' && isErrorCode(issue.params?.refusal)) return new Refusal(issue.params.refusal);
  return new Refusal('invalid_request', [issue.path.join('.'), issue.message].filter(Boolean).join(': '));
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalOfInput(result.error);
  return result.data;
}

/** What a client is told about a failure. One that is not the client's doing is logged, and its details stay here. */
export function asRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status >= 400 && status < 500) return new Refusal(BY_STATUS[status] ?? 'invalid_request');
  log.error({ err: error }, 'A request failed');
  const { code, message } = Object(error) as Record<string, unknown>;
  return new Refusal(DISK_FULL.includes(code) || DISK_FULL.includes(message) ? 'storage_full' : 'internal');
}
