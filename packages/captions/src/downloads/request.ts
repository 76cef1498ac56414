import { messageOf, Problem } from '../problem.ts';

/** How long a server may stay silent, before its answer or within it. */
export const SILENCE_LIMIT_MS = 30_000;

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

export const unreachable = (url: string, error: unknown): Problem =>
  new Problem(`Can't download ${shown(url)} (${reasonOf(error)}). Check the network, then try again.`);

/** Throws a `Problem` for a refusal, and a plain error for a failure that may pass. */
export function throwIfFailed(url: string, { status }: Response): void {
  if (status >= 500 || status === 408 || status === 429) throw new Error(`HTTP ${status}`);
  if (status === 404) throw new Problem(`There is nothing at ${shown(url)} (HTTP 404). Check the name.`);
  if (status >= 400) {
    throw new Problem(
      `${shown(url)} was refused (HTTP ${status}). Check the name, and that this network may reach it.`,
    );
  }
}
