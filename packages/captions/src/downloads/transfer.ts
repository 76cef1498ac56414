import { existsSync } from 'node:fs';
import { type FileHandle, open, readFile, rm, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '../problem.ts';
import { isDiskError } from './cached.ts';
import { Progress } from './progress.ts';
import { SILENCE_LIMIT_MS, throwIfFailed, unreachable } from './request.ts';

/** The pause after each failure in a row that brought no new bytes. When they run out, so does the download. */
const RETRY_PAUSES_MS = [100, 400, 1500];
const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

const sizeOf = async (file: FileHandle) => (await file.stat()).size;

async function appendRest(url: string, file: FileHandle, versionPath: string, progress: Progress): Promise<void> {
  let bytes = await sizeOf(file);
  const headers = new Headers({ 'accept-encoding': 'identity' });
  if (bytes > 0) {
    headers.set('range', `bytes=${bytes}-`);
    // With this, a file that has changed since is sent whole, and not spliced onto the old one.
    const version = existsSync(versionPath) && (await readFile(versionPath, 'utf8'));
    if (version) headers.set('if-range', version);
  }
  const controller = new AbortController();
  const silence = setTimeout(() => controller.abort(new Error('the server went silent')), SILENCE_LIMIT_MS);
  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    if (response.status === RANGE_NOT_SATISFIABLE) {
      await file.truncate();
      throw new Error('the file has changed');
    }
    throwIfFailed(url, response);
    if (response.status !== PARTIAL_CONTENT) {
      await file.truncate((bytes = 0));
      await writeFile(versionPath, response.headers.get('etag') ?? response.headers.get('last-modified') ?? '');
    }
    const length = response.headers.get('content-range')?.split('/')[1] ?? response.headers.get('content-length');
    const totalBytes = Number(length) || 0;
    for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
      await file.appendFile(chunk);
      silence.refresh();
      progress.show((bytes += chunk.length), totalBytes);
    }
    if (bytes < totalBytes) throw new Error('the transfer ended early');
    await file.sync();
  } finally {
    clearTimeout(silence);
    controller.abort();
  }
}

/** Completes `partPath` from `url`, going on from the bytes that it holds for as long as each try gains some. */
export async function transfer(url: string, partPath: string, name: string): Promise<void> {
  const versionPath = `${partPath}.version`;
  const progress = new Progress(name);
  const file = await open(partPath, 'a');
  let complete = false;
  let furthest = await sizeOf(file);
  try {
    for (let failures = 0; ;) {
      try {
        await appendRest(url, file, versionPath, progress);
        complete = true;
        await rm(versionPath, { force: true });
        return;
      } catch (error) {
        if (error instanceof Problem || isDiskError(error)) throw error;
        const bytes = await sizeOf(file);
        if (bytes > furthest) [furthest, failures] = [bytes, 0];
        const pause = RETRY_PAUSES_MS[failures++];
        if (pause === undefined) throw unreachable(url, error);
        await sleep(pause);
      }
    }
  } finally {
    progress.end();
    const empty = (await sizeOf(file)) === 0;
    await file.close();
    if (empty && !complete) await rm(partPath);
  }
}
