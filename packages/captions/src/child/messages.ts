/** What a child offers. Each method takes one cloneable argument, and a signal that the caller may abort. */
export type Methods<Api> = { [Name in keyof Api]: (argument: never, signal: AbortSignal) => unknown };

export type ToChild =
  | { type: 'load'; setup: unknown }
  | { type: 'call'; id: number; method: string; argument: unknown }
  | { type: 'ping'; id: number }
  | { type: 'abort'; id: number };

export type FromChild =
  | { type: 'result'; id: number; value: unknown }
  | { type: 'failure'; id: number; message: string }
  | { type: 'notice'; notice: unknown };

/** Loading is answered like a call, under this id. */
export const LOAD_ID = 0;
