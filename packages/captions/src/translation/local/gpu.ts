import { createRequire } from 'node:module';
import { Child } from '../../child/child.ts';
import type { HubRow } from '../rows.ts';
import { likelyCards } from './cards.ts';

/** In bytes, summed over all of llama.cpp's devices. */
export interface GraphicsMemory {
  free: number;
  /** The whole size of what is shared with the processor. */
  unifiedSize: number;
  /** What node-llama-cpp leaves unused. */
  padding: number;
}

export interface GpuApi {
  memory(nothing: undefined): GraphicsMemory;
}

/** For the context and the buffers, beside the weights. An estimate, on the high side. */
const WORKING_BYTES = 600e6;
const CALL_LIMIT_MS = 10_000;

function isInstalled(build: string): boolean {
  try {
    return Boolean(createRequire(import.meta.url).resolve(`@node-llama-cpp/linux-${process.arch}-${build}`));
  } catch {
    return false;
  }
}

/** Asked in a child, because a faulty driver can crash the process that loads it. */
async function askLlama(): Promise<GraphicsMemory | undefined> {
  const child = new Child<GpuApi>(new URL('gpu-process.ts', import.meta.url), {
    setup: {},
    callLimitMs: CALL_LIMIT_MS,
  });
  try {
    await child.start();
    return await child.call('memory', undefined);
  } catch {
    return undefined;
  } finally {
    await child.close();
  }
}

const THIS_MACHINE = { likelyCards, isInstalled, askLlama };

/** Whether a discrete card has the free memory for the model. llama.cpp is loaded only where that is likely. */
export async function hasCardFor(row: HubRow, machine = THIS_MACHINE): Promise<boolean> {
  const neededBytes = row.pin.size + WORKING_BYTES;
  const isDriven = (card: string) =>
    machine.isInstalled('vulkan') || (card === 'nvidia' && machine.isInstalled('cuda'));
  if (!machine.likelyCards(neededBytes).some(isDriven)) return false;
  const memory = await machine.askLlama();
  return memory !== undefined && memory.free - memory.unifiedSize - memory.padding >= neededBytes;
}
