// A file that only takes up room, and gives it back to SQLite bit by bit once anything has filled the disk.
import { randomBytes } from 'node:crypto';
import { appendFileSync, statfsSync, statSync, truncateSync } from 'node:fs';
import { resolve } from 'node:path';
import { giveWay } from './give-way.ts';

/** About 100,000 caption lines. A small disk gives a quarter of itself. */
const RESERVE_BYTES = 64 * 1024 ** 2;
/** One part holds the largest write. The rest stays out of reach of whatever filled the disk. */
const PARTS = 16;

const fileIn = (dataDir: string) => resolve(dataDir, 'reserve');

function measure(dataDir: string) {
  const { bavail, blocks, bsize } = statfsSync(dataDir);
  const part = Math.floor(Math.min(RESERVE_BYTES, (blocks * bsize) / 4) / PARTS);
  const held = statSync(fileIn(dataDir), { throwIfNoEntry: false })?.size ?? 0;
  return { free: bavail * bsize, held, part, whole: part * PARTS };
}

/** `low` once writes live on the reserve or are about to, and `critical` once half of it is spent. */
export function diskLevel(dataDir: string): 'fine' | 'low' | 'critical' {
  const { free, held, part, whole } = measure(dataDir);
  if (free + held >= whole + 2 * part) return 'fine';
  return free + held >= whole / 2 ? 'low' : 'critical';
}

/** Makes room for one write, which must follow at once. */
export function drawOnReserve(dataDir: string): void {
  try {
    const { free, held, part } = measure(dataDir);
    if (free < part && held > 0) truncateSync(fileIn(dataDir), Math.max(0, held - (part - free)));
  } catch {
    // The write may work all the same, and otherwise has the better error.
  }
}

/** Takes back as much as the disk can spare. The bytes are random, since some file systems compress. */
export async function fillReserve(dataDir: string): Promise<void> {
  for (;;) {
    const { free, held, part, whole } = measure(dataDir);
    const bytes = Math.min(whole - held, free - 2 * part, part);
    if (bytes <= 0) return;
    appendFileSync(fileIn(dataDir), randomBytes(bytes), { mode: 0o600 });
    await giveWay();
  }
}
