import { existsSync } from 'node:fs';
import { Problem } from '../problem.ts';
import { cachePath } from './cache-path.ts';
import { cached } from './cached.ts';
import type { Checksum } from './checksum.ts';
import { type Expected, fetchChecked } from './download.ts';
import { isIntact, keepReceipt } from './intact.ts';
import { requestOutside } from './proxy.ts';
import { persist, Refused, SILENCE_LIMIT_MS, throwIfFailed } from './request.ts';

const HUB = 'https://huggingface.co';
/** Names become paths in the cache, so no part may begin with a dot. */
const NAME = /^\w[\w.-]*(\/\w[\w.-]*)*$/;
const MAX_REDIRECTS = 5;
const NEWEST = 'main';

/** What a default file must be, whatever the hub or a mirror says of it. */
export interface Pin extends Omit<Expected, 'gitBlob'> {
  sha256: string;
  /** A commit that holds it. */
  revision?: string;
}

/** The hub states a large file's sum on its redirect to storage, and a small file's Git id as its ETag. */
async function checksumAt(url: string, redirects = 0): Promise<Checksum> {
  const init = {
    method: 'HEAD',
    redirect: 'manual',
    headers: { 'accept-encoding': 'identity' },
    signal: AbortSignal.timeout(SILENCE_LIMIT_MS),
  } as const;
  const response = await requestOutside(url, init, (answer) => answer);
  throwIfFailed(url, response);
  const { headers } = response;
  const tag = headers.get('x-linked-etag') ?? (response.ok ? headers.get('etag') : null) ?? '';
  const sum = /^(?:W\/)?"?([\da-f]{64}|[\da-f]{40})"?$/.exec(tag)?.[1];
  if (sum) return sum.length === 64 ? { sha256: sum } : { gitBlob: sum };
  // A renamed repository redirects within the hub. The ETags of other hosts are not checksums.
  const next = new URL(headers.get('location') ?? url, url);
  const moved = next.href !== url && next.origin === new URL(url).origin && redirects < MAX_REDIRECTS;
  return moved ? checksumAt(next.href, redirects + 1) : {};
}

function endpoint(): string {
  const address = (process.env.HF_ENDPOINT ?? '').trim().replace(/\/+$/, '') || HUB;
  if (/^https?:\/\//i.test(address) && URL.canParse(address)) return address;
  throw new Problem(`HF_ENDPOINT is not a web address. Unset it, or give one such as ${HUB}.`);
}

export const isOnDisk = (repo: string, file: string): boolean => existsSync(cachePath('models', repo, file));

/** The path of one file of a model repository, fetched on first use or if it is damaged. HF_ENDPOINT names a mirror. */
export async function hubFile(repo: string, file: string, pin?: Pin): Promise<string> {
  if (!NAME.test(repo) || !NAME.test(file)) {
    throw new Problem(`${JSON.stringify(`${repo}/${file}`)} is not a file on the hub. Name a model as OWNER/MODEL.`);
  }
  const path = cachePath('models', repo, file);

  async function fetchFrom(revision: string, tempPath: string) {
    const url = `${endpoint()}/${repo}/resolve/${revision}/${file}${pin?.packed ? '.gz' : ''}`;
    await fetchChecked(url, path, tempPath, pin ?? (await persist(url, () => checksumAt(url))));
  }

  async function make(tempPath: string) {
    if (existsSync(path)) console.error(`${path} is damaged or another file, so it is fetched again`);
    await fetchFrom(pin?.revision ?? NEWEST, tempPath).catch((error: unknown) => {
      // A mirror may keep only the newest files, and an owner may rewrite the history. The sum decides either way.
      if (!pin?.revision || !(error instanceof Refused)) throw error;
      return fetchFrom(NEWEST, tempPath);
    });
    if (pin) await keepReceipt(path, pin.sha256, tempPath);
  }

  return cached(path, make, () => isIntact(path, pin));
}
