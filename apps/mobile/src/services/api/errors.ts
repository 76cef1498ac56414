import { ERRORS, type ErrorCode } from '@mvm/protocol';

/** The server's refusals, and the ways in which a request gets no answer from it. */
export type FailureCode = ErrorCode | 'unreachable' | 'timeout' | 'no_server' | 'unexpected';

export class ApiError extends Error {
  readonly code: FailureCode;
  /** Absent when no answer came. */
  readonly status: number | undefined;

  constructor(code: FailureCode, status?: number) {
    super(code);
    this.code = code;
    this.status = status;
  }
}

export const failureCode = (error: unknown): FailureCode => (error instanceof ApiError ? error.code : 'unexpected');

export function refusalOf(status: number, body: unknown): ApiError {
  const code = typeof body === 'object' && body !== null && 'code' in body ? body.code : undefined;
  const isOurs = typeof code === 'string' && Object.hasOwn(ERRORS, code);
  // Anything else came from a proxy, or from something that is not a meeting server.
  return new ApiError(isOurs ? (code as ErrorCode) : 'unreachable', status);
}
