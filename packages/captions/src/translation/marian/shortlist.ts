import { openSync } from 'node:fs';
import { bytesAt } from './bytes-at.ts';

const MAGIC = 0xf11a48d5013417f5n;
/** Places in bytes. The header is followed by 8-byte offsets into the lists, and then by the lists of 4-byte tokens. */
const HEADER = { magic: 0, alwaysListed: 16, offsets: 32, end: 48 };

/** Marian's binary list of each source token's usual translations. It stays on disk. */
export class Shortlist {
  readonly #fd: number;
  readonly #alwaysListed: number[];
  readonly #offsets: number;

  constructor(path: string) {
    this.#fd = openSync(path, 'r');
    const header = bytesAt(this.#fd, 0, HEADER.end);
    if (header.readBigUInt64LE(HEADER.magic) !== MAGIC) throw new Error(`${path} is not a binary shortlist`);
    this.#alwaysListed = [...Array(header.readUInt32LE(HEADER.alwaysListed)).keys()];
    this.#offsets = header.readUInt32LE(HEADER.offsets);
  }

  for(source: number[]): number[] {
    const listed = source.filter((token) => token + 1 < this.#offsets).flatMap((token) => this.#listOf(token));
    return [...this.#alwaysListed, ...listed];
  }

  #listOf(token: number): number[] {
    const offsets = bytesAt(this.#fd, HEADER.end + 8 * token, 16);
    const [from, to] = [offsets.readUInt32LE(0), offsets.readUInt32LE(8)];
    return [...new Uint32Array(bytesAt(this.#fd, HEADER.end + 8 * this.#offsets + 4 * from, 4 * (to - from)).buffer)];
  }
}
