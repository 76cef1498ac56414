import { Problem } from '../problem.ts';
import { cachePath } from './cache-path.ts';
import { cached } from './cached.ts';
import type { Checksum } from './checksum.ts';
import { fetchChecked } from './download.ts';
import { persist, SILENCE_LIMIT_MS, throwIfFailed } from './request.ts';

const HUB = 'https://huggingface.co';
/** Names become paths in the cache, so no part may begin with a dot. */
const NAME = /^\w[\w.-]*(\/\w[\w.-]*)*$/;
const MAX_REDIRECTS = 5;

/** The hub states a large file's sum on its redirect to storage, and a small file's Git id as its ETag. */
async function checksumAt(url: string, redirects = 0): Promise<Checksum> {
  const response = await fetch(url, {
    method: 'HEAD',
    redirect: 'manual',
    headers: { 'accept-encoding': 'identity' },
    signal: AbortSignal.timeout(SILENCE_LIMIT_MS),
  });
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

/** The path of one file of a model repository, fetched on first use. HF_ENDPOINT names a mirror. */
export async function hubFile(repo: string, file: string): Promise<string> {
  if (!NAME.test(repo) || !NAME.test(file)) {
    throw new Problem(`${JSON.stringify(`${repo}/${file}`)} is not a file on the hub. Name a model as OWNER/MODEL.`);
  }
  const path = cachePath('models', repo, file);
  return cached(path, async (tempPath) => {
    const endpoint = (process.env.HF_ENDPOINT ?? '').replace(/\/+$/, '') || HUB;
    if (!/^https?:\/\//.test(endpoint) || !URL.canParse(endpoint)) {
      throw new Problem(`HF_ENDPOINT is not a web address. Unset it, or give one such as ${HUB}.`);
    }
    const url = `${endpoint}/${repo}/resolve/main/${file}`;
    const checksum = await persist(url, () => checksumAt(url));
    await fetchChecked(url, path, tempPath, checksum);
  });
}
