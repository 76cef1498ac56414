import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export type Maker = 'nvidia' | 'amd' | 'intel';

/** By PCI vendor id. */
const MAKERS: Partial<Record<string, Maker>> = { '0x10de': 'nvidia', '0x1002': 'amd', '0x8086': 'intel' };
/** Intel's integrated graphics always have this place on the bus. */
const INTEL_INTEGRATED = /^PCI_SLOT_NAME=0000:00:02\.\d$/m;
/** NVIDIA's own driver, on Linux and under WSL. */
const NVIDIA_SIGNS = ['dev/nvidiactl', 'proc/driver/nvidia/gpus', 'usr/lib/wsl/lib/libcuda.so.1'];

const textAt = (path: string) => (existsSync(path) ? readFileSync(path, 'utf8').trim() : '');

function cardAt(device: string, leastBytes: number): Maker[] {
  const maker = MAKERS[textAt(join(device, 'vendor'))];
  if (maker === 'intel' && INTEL_INTEGRATED.test(textAt(join(device, 'uevent')))) return [];
  if (maker === 'amd' && Number(textAt(join(device, 'mem_info_vram_total'))) < leastBytes) return [];
  return maker ? [maker] : [];
}

/**
 * The makers of what Linux shows as discrete cards that may have this much memory, found without loading a driver.
 * A Mac has none of these files, and its graphics are unified.
 */
export function likelyCards(leastBytes: number, root = '/'): Maker[] {
  if (NVIDIA_SIGNS.some((sign) => existsSync(join(root, sign)))) return ['nvidia'];
  try {
    // A container sees all of its host's devices under /sys, but only those that it may use under /dev.
    return readdirSync(join(root, 'dev/dri')).flatMap((node) =>
      node.startsWith('renderD') ? cardAt(join(root, 'sys/class/drm', node, 'device'), leastBytes) : [],
    );
  } catch {
    return [];
  }
}
