import { mkdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { messageOf, Problem } from '@mvm/captions';
import pRetry from 'p-retry';
import { S3mini } from 's3mini';
import { SECOND_MS } from '../clock.ts';
import { type FileStore, PAGE_KEYS } from './file-store.ts';
import { readS3Url } from './s3-url.ts';
import { spool } from './spool.ts';

const ANSWER_LIMIT_MS = 5 * SECOND_MS;
/** 25 MB at 3.5 Mbit/s. */
const PUT_LIMIT_MS = 60 * SECOND_MS;

/** The limit ends with the answer's headers, since a download lasts as long as its reader likes. */
const fetchPromptly: typeof fetch = (url, request) => {
  const controller = new AbortController();
  const giveUp = () => controller.abort(new DOMException('No answer', 'TimeoutError'));
  const timer = setTimeout(giveUp, request?.method === 'PUT' ? PUT_LIMIT_MS : ANSWER_LIMIT_MS);
  // Without these two, fetch keeps a copy of the whole body, to send again after a redirect.
  const once = { redirect: 'error', window: null } as const;
  return fetch(url, { ...request, ...once, duplex: 'half', signal: controller.signal }).finally(() =>
    clearTimeout(timer),
  );
};

/** S3 expects its clients to repeat a request after a lost connection, a 500 or a "slow down". */
const retrying = <Result>(request: () => Promise<Result>) =>
  pRetry(request, {
    retries: 2,
    minTimeout: 200,
    randomize: true,
    shouldRetry: ({ error }) => !('status' in error) || error.status === 429 || Number(error.status) >= 500,
  });

const causeOf = (error: unknown): string =>
  error instanceof Error && error.cause ? causeOf(error.cause) : messageOf(error) || 'no connection';

async function checkBucket(client: S3mini, endpoint: string, prefix: string): Promise<void> {
  const fault = await retrying(() => client.listObjects('/', prefix, 1)).then(
    (objects) => (objects ? undefined : 'there is no such bucket'),
    causeOf,
  );
  if (fault) throw new Problem(`Can't use the bucket ${endpoint} (${fault}). Check it, and MVM_S3_URL.`);
}

/** Keeps files in a bucket. Each goes up in one request once it has all arrived, so no parts are ever left there. */
export async function openS3(url: string, dataDir: string): Promise<FileStore> {
  const { prefix, ...bucket } = readS3Url(url);
  const client = new S3mini({ ...bucket, fetch: fetchPromptly });
  await checkBucket(client, bucket.endpoint, prefix);

  return {
    async put(key, bytes) {
      await mkdir(dataDir, { recursive: true, mode: 0o700 });
      return spool(dataDir, bytes, async (size, read) => {
        const body = () => (size === 0 ? '' : ReadableStream.from(read()));
        await retrying(() => client.putObject(prefix + key, body(), undefined, undefined, undefined, size));
        return size;
      });
    },
    async get(key) {
      const response = await retrying(() => client.getObjectResponse(prefix + key));
      return response?.body ? Readable.fromWeb(response.body) : undefined;
    },
    async delete(key) {
      await retrying(() => client.deleteObject(prefix + key));
    },
    async *keys() {
      let token: string | undefined;
      do {
        const page = await retrying(() => client.listObjectsPaged('/', prefix, PAGE_KEYS, token));
        yield page?.objects?.map(({ Key }) => Key.slice(prefix.length)) ?? [];
        token = page?.nextContinuationToken;
      } while (token);
    },
  };
}
