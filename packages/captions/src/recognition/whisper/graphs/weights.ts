import { readSync } from 'node:fs';
import { Float16Array } from '@petamoriken/float16';

export interface Weight {
  data: Float32Array;
  dims: number[];
}
export type Weights = (name: string) => Weight;

type Index = Partial<Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>>;

/** The format's own limit. */
const MAX_INDEX_BYTES = 100_000_000;

/** Reads a safetensors file one tensor at a time, because the whole is a gigabyte or more. */
export function readSafetensors(fd: number): Weights {
  const read = (from: number, length: number) => {
    const bytes = Buffer.alloc(length);
    if (readSync(fd, bytes, 0, length, from) !== length) throw new Error('the weights are cut short');
    return bytes;
  };
  const indexBytes = Number(read(0, 8).readBigUInt64LE());
  if (indexBytes > MAX_INDEX_BYTES) throw new Error('the weights are not a safetensors file');
  const index = JSON.parse(read(8, indexBytes).toString()) as Index;

  return (name) => {
    const entry = index[`model.${name}`];
    if (!entry) throw new Error(`the weights lack ${name}`);
    const [from, to] = entry.data_offsets;
    const { buffer } = read(8 + indexBytes + from, to - from);
    if (entry.dtype === 'F32') return { data: new Float32Array(buffer), dims: entry.shape };
    if (entry.dtype === 'F16') return { data: Float32Array.from(new Float16Array(buffer)), dims: entry.shape };
    throw new Error(`${name} is stored as ${entry.dtype}, not F32 or F16`);
  };
}

/** Symmetric integers up to `limit` with a scale for each row, transposed as a matrix product wants them. */
export function quantise({ data, dims: [rows = 0, columns = 0] }: Weight, limit: number) {
  const values = new Int8Array(data.length);
  const scales = new Float32Array(rows);
  for (let r = 0; r < rows; r++) {
    const row = data.subarray(r * columns, (r + 1) * columns);
    let largest = 1e-12;
    for (let c = 0; c < columns; c++) largest = Math.max(largest, Math.abs(row[c] ?? 0));
    const scale = (scales[r] = Math.fround(largest / limit));
    for (let c = 0; c < columns; c++) values[c * rows + r] = Math.round((row[c] ?? 0) / scale);
  }
  return { values, scales, dims: [columns, rows] };
}
