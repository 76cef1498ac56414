import { openSync } from 'node:fs';
import { bytesAt } from './bytes-at.ts';

const FORMAT_VERSION = 1;
/** Marian's codes for the types of its tensors. */
const TYPES = { text: 0x101, float32: 0x404, intgemm8: 0x4101 };
/** Real models have about 300. */
const MAX_TENSORS = 10_000;
/** A tensor's header holds the length of its name, its type, its number of axes and its size, in 8 bytes each. */
const HEADER_BYTES = 32;

interface Entry {
  type: number;
  shape: number[];
  start: number;
  bytes: number;
}

/** Marian's binary model format. A tensor is read when it is asked for, so that none stays in memory. */
export class ModelFile {
  readonly #fd: number;
  readonly #entries = new Map<string, Entry>();

  constructor(readonly path: string) {
    this.#fd = openSync(path, 'r');
    let place = 0;
    const take = (bytes: number) => bytesAt(this.#fd, (place += bytes) - bytes, bytes);
    const takeNumber = () => Number(take(8).readBigUInt64LE());

    const [version, count] = [takeNumber(), takeNumber()];
    if (version !== FORMAT_VERSION || count > MAX_TENSORS) throw new Error("it is not in Marian's binary format");
    const headers = Array.from({ length: count }, () => take(HEADER_BYTES)).map((header) => {
      const field = (index: number) => Number(header.readBigUInt64LE(8 * index));
      return {
        name: take(field(0)).toString('utf8', 0, field(0) - 1),
        type: field(1),
        axes: field(2),
        bytes: field(3),
      };
    });
    const shaped = headers.map((header) => ({ ...header, shape: [...new Int32Array(take(4 * header.axes).buffer)] }));
    const padding = takeNumber();
    place += padding;
    for (const { name, type, shape, bytes } of shaped) {
      this.#entries.set(name, { type, shape, bytes, start: place });
      place += bytes;
    }
  }

  has(name: string): boolean {
    return this.#entries.has(name);
  }

  shape(name: string): [rows: number, columns: number] {
    const [rows = 0, columns = 0] = this.#entry(name).shape;
    return [rows, columns];
  }

  text(name: string): string {
    const { start, bytes } = this.#entry(name, 'text');
    return bytesAt(this.#fd, start, bytes).toString().replace(/\0.*/s, '');
  }

  floats(name: string): Float32Array {
    const [rows, columns] = this.shape(name);
    return new Float32Array(bytesAt(this.#fd, this.#entry(name, 'float32').start, 4 * rows * columns).buffer);
  }

  /** Rows of a quantised tensor, as they are stored. */
  integers(name: string, firstRow = 0, rows = this.shape(name)[0]): Int8Array {
    const [, columns] = this.shape(name);
    return new Int8Array(
      bytesAt(this.#fd, this.#entry(name, 'intgemm8').start + firstRow * columns, rows * columns).buffer,
    );
  }

  /** By what a quantised tensor was multiplied. It is stored after the last row. */
  multiplier(name: string): number {
    const [rows, columns] = this.shape(name);
    return bytesAt(this.#fd, this.#entry(name, 'intgemm8').start + rows * columns, 4).readFloatLE();
  }

  /** Marian's converter quantises any tensor with "Wemb" in its name, even a single number. */
  scalar(name: string): number {
    if (this.#entry(name).type === TYPES.float32) return this.floats(name)[0] ?? NaN;
    return (this.integers(name)[0] ?? NaN) / this.multiplier(name);
  }

  #entry(name: string, type?: keyof typeof TYPES): Entry {
    const entry = this.#entries.get(name);
    if (!entry) throw new Error(`it lacks ${name}`);
    if (type && entry.type !== TYPES[type]) throw new Error(`its ${name} is not stored as ${type}`);
    return entry;
  }
}
