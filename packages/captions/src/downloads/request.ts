import { setTimeout as sleep } from 'node:timers/promises';
import { messageOf, Problem } from '../problem.ts';
import { isDiskError } from './cached.ts';
import { proxyVariableFor } from './proxy.ts';

/** How long a server may stay silent, before its answer or within it. */
export const SILENCE_LIMIT_MS = 30_000;
/** The pause after each failure in a row that gained nothing. When they run out, so does the download. */
const RETRY_PAUSES_MS = [100, 400, 1500];
/** The hub counts requests in windows of five minutes. */
const LONGEST_WAIT_MS = 301_000;

/** Addresses may carry credentials or signatures, so messages show neither. */
function shown(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname;
}

/** `fetch` hides the reason for a network failure in its cause. */
export function reasonOf(error: unknown): string {
  const cause = error instanceof Error ? (error.cause as NodeJS.ErrnoException | undefined) : undefined;
  return cause?.code ?? messageOf(cause ?? error);
}

/** undici tells of a proxy's refusal only in the message of the innermost cause. */
function proxyRefusal(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const status = /^Proxy .*\((\d{3})\)/.exec(error.message)?.[1];
  return status ? `the proxy answered HTTP ${status}` : proxyRefusal(error.cause);
}

function unreachable(url: string, error: unknown): Problem {
  const variable = proxyVariableFor(url);
  const suspects = variable ? `the network, ${variable} and NO_PROXY` : 'the network';
  const reason = proxyRefusal(error) ?? reasonOf(error);
  return new Problem(`Can't download ${shown(url)} (${reason}). Check ${suspects}, then try again.`);
}

/** The server answered, and has no such file for us. */
export class Refused extends Problem {}

/** What both Node's `fetch` and undici's give. */
interface Answer {
  status: number;
  headers: { get(name: string): string | null };
}

export const mayPass = (status: number): boolean => status >= 500 || status === 408 || status === 429;

/** How long a server asks to be left alone. The hub says so in `RateLimit`, in seconds that may be rounded down. */
export function askedWaitMs({ headers }: Answer): number | undefined {
  const reset = /\br=0\s*;\s*t=(\d+)/.exec(headers.get('ratelimit') ?? '')?.[1];
  const seconds = reset ? Number(reset) + 1 : Number(headers.get('retry-after'));
  return seconds > 0 ? seconds * 1000 : undefined;
}

class Busy extends Error {
  constructor(
    status: number,
    readonly waitMs = 0,
  ) {
    super(`HTTP ${status}`);
  }
}

/** Repeats `attempt` after any error but a `Problem` or a full disk. The count starts afresh whenever it `gained`. */
export async function persist<Result>(
  url: string,
  attempt: () => Promise<Result>,
  gained?: () => Promise<boolean>,
): Promise<Result> {
  for (let failures = 0; ;) {
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof Problem || isDiskError(error)) throw error;
      if (await gained?.()) failures = 0;
      const pauseMs = RETRY_PAUSES_MS[failures++];
      const waitMs = error instanceof Busy ? error.waitMs : 0;
      if (pauseMs === undefined || waitMs > LONGEST_WAIT_MS) throw unreachable(url, error);
      if (waitMs > 0) console.error(`Waiting ${waitMs / 1000} s, as ${new URL(url).host} asks`);
      await sleep(Math.max(pauseMs, waitMs));
    }
  }
}

/** Throws `Refused` for a refusal, and another error for a failure that may pass. */
export function throwIfFailed(url: string, response: Answer): void {
  const { status } = response;
  if (mayPass(status)) throw new Busy(status, askedWaitMs(response));
  // To a caller with no account, the hub answers this for a model that doesn't exist too.
  if (status === 401) {
    throw new Refused(
      `${shown(url)} is missing, private or gated (HTTP 401). Check the name, or download it yourself and give its path.`,
    );
  }
  if (status === 404) throw new Refused(`There is nothing at ${shown(url)} (HTTP 404). Check the name.`);
  if (status >= 400) {
    throw new Refused(
      `${shown(url)} was refused (HTTP ${status}). Check the name, and that this network may reach it.`,
    );
  }
}

export function throwIfImpostor(url: string, impostor: string | undefined): void {
  if (!impostor) return;
  throw new Refused(
    `${shown(url)} gave ${impostor} in place of the file. Check HF_ENDPOINT, and any proxy or sign-in page on this network.`,
  );
}
