import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { tempFolder } from '../../downloads/testing/loopback.ts';
import { GPU_DEFAULT } from '../rows.ts';
import { likelyCards } from './cards.ts';
import { hasCardFor } from './gpu.ts';

const GB = 1e9;

/** What Linux shows of one graphics device. */
const device = (number, vendor, slot, memoryBytes?) => ({
  [`dev/dri/renderD${number}`]: '',
  [`sys/class/drm/renderD${number}/device/vendor`]: `${vendor}\n`,
  [`sys/class/drm/renderD${number}/device/uevent`]: `PCI_CLASS=30000\nPCI_SLOT_NAME=${slot}\n`,
  ...(memoryBytes && { [`sys/class/drm/renderD${number}/device/mem_info_vram_total`]: `${memoryBytes}\n` }),
});
const INTEL_INTEGRATED = device(128, '0x8086', '0000:00:02.0');
const INTEL_CARD = device(129, '0x8086', '0000:03:00.0');
const amd = (memoryBytes) => device(128, '0x1002', '0000:04:00.0', memoryBytes);
const NVIDIA = { 'dev/nvidiactl': '' };

async function ask(files, { builds = ['cuda', 'vulkan'], memory = { free: 8 * GB } } = {}) {
  const root = await tempFolder();
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    await writeFile(join(root, path), content);
  }
  const askLlama = vi.fn(async () => (memory ? { unifiedSize: 0, padding: 0.3 * GB, ...memory } : undefined));
  const hasCard = await hasCardFor(GPU_DEFAULT, {
    likelyCards: (bytes) => likelyCards(bytes, root),
    isInstalled: (build) => builds.includes(build),
    askLlama,
  });
  return { hasCard, loadedLlama: askLlama.mock.calls.length > 0 };
}

test.each([
  ['no graphics', {}],
  ["Intel's integrated graphics", INTEL_INTEGRATED],
  ["AMD's integrated graphics", amd(0.5 * GB)],
  ["a virtual machine's display", device(128, '0x1af4', '0000:00:01.0')],
  ["a host's card, in a container", { 'dev/dri/card0': '', 'sys/class/drm/renderD128/device/vendor': '0x10de' }],
  ['a card and no GPU build', NVIDIA, { builds: [] }],
  ["AMD's card and only the CUDA build", amd(8 * GB), { builds: ['cuda'] }],
])('with %s, llama.cpp is not even loaded', async (_, files, machine?) => {
  expect(await ask(files, machine)).toEqual({ hasCard: false, loadedLlama: false });
});

test.each([
  ['a small or busy card', NVIDIA, { free: 1.5 * GB }],
  ['integrated graphics that were given much memory', amd(16 * GB), { free: 30 * GB, unifiedSize: 32 * GB }],
  [
    'a small card beside integrated graphics',
    { ...INTEL_INTEGRATED, ...NVIDIA },
    { free: 17 * GB, unifiedSize: 16 * GB },
  ],
  ['a driver that crashes', NVIDIA, null],
])('%s will not do', async (_, files, memory) => {
  expect(await ask(files, { memory })).toEqual({ hasCard: false, loadedLlama: true });
});

test.each([
  ["NVIDIA's", NVIDIA, { builds: ['cuda'], memory: { free: 3.5 * GB } }],
  ["AMD's", amd(8 * GB), { builds: ['vulkan'] }],
  ["Intel's", { ...INTEL_INTEGRATED, ...INTEL_CARD }, { memory: { free: 24 * GB, unifiedSize: 16 * GB } }],
])('%s card with room will do', async (_, files, machine) => {
  expect((await ask(files, machine)).hasCard).toBe(true);
});
