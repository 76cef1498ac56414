import { existsSync } from 'node:fs';
import { type FileHandle, open, readFile, rm, writeFile } from 'node:fs/promises';
import type { Response } from 'undici';
import { impostorIn } from './impostor.ts';
import { Progress } from './progress.ts';
import { requestOutside } from './proxy.ts';
import { persist, SILENCE_LIMIT_MS, throwIfFailed, throwIfImpostor } from './request.ts';

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

const sizeOf = async (file: FileHandle) => (await file.stat()).size;

async function appendRest(url: string, file: FileHandle, versionPath: string, progress: Progress): Promise<void> {
  let bytes = await sizeOf(file);
  const headers: Record<string, string> = { 'accept-encoding': 'identity' };
  if (bytes > 0) {
    headers.range = `bytes=${bytes}-`;
    // With this, a file that has changed since is sent whole, and not spliced onto the old one.
    const version = existsSync(versionPath) && (await readFile(versionPath, 'utf8'));
    if (version) headers['if-range'] = version;
  }
  const controller = new AbortController();
  const silence = setTimeout(() => controller.abort(new Error('the server went silent')), SILENCE_LIMIT_MS);

  async function append(response: Response) {
    if (response.status === RANGE_NOT_SATISFIABLE) {
      await file.truncate();
      throw new Error('the file has changed');
    }
    throwIfFailed(url, response);
    let startsAfresh = response.status !== PARTIAL_CONTENT;
    const length = response.headers.get('content-range')?.split('/')[1] ?? response.headers.get('content-length');
    const totalBytes = Number(length) || 0;
    for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
      if (startsAfresh) {
        // A sign-in page must not cost the bytes that are kept.
        throwIfImpostor(url, impostorIn(chunk));
        await file.truncate((bytes = 0));
        await writeFile(versionPath, response.headers.get('etag') ?? response.headers.get('last-modified') ?? '');
        startsAfresh = false;
      }
      await file.appendFile(chunk);
      silence.refresh();
      progress.show((bytes += chunk.length), totalBytes);
    }
    if (startsAfresh) throwIfImpostor(url, impostorIn(new Uint8Array()));
    if (bytes < totalBytes) throw new Error('the transfer ended early');
    await file.sync();
  }

  await requestOutside(url, { headers, signal: controller.signal }, append).finally(() => clearTimeout(silence));
}

/** Completes `partPath` from `url`, going on from the bytes that it holds for as long as each try gains some. */
export async function transfer(url: string, partPath: string, name: string): Promise<void> {
  const versionPath = `${partPath}.version`;
  const progress = new Progress(name);
  const file = await open(partPath, 'a');
  let complete = false;
  let furthest = await sizeOf(file);
  async function gained() {
    const before = furthest;
    furthest = Math.max(furthest, await sizeOf(file));
    return furthest > before;
  }
  try {
    await persist(url, () => appendRest(url, file, versionPath, progress), gained);
    complete = true;
    await rm(versionPath, { force: true });
  } finally {
    progress.end();
    const empty = (await sizeOf(file)) === 0;
    await file.close();
    if (empty && !complete) await rm(partPath);
  }
}
