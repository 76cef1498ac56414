import { GgufInsights } from 'node-llama-cpp';
import { expect, test, vi } from 'vitest';
import { GPU_DEFAULT } from '../rows.ts';
import { loadModel } from './load-model.ts';

test('node-llama-cpp still has the method by which its dry runs are skipped', () => {
  expect(GgufInsights.prototype).toHaveProperty('_resolveSimulatorSource');
});

test.each([
  [GPU_DEFAULT.file, 1],
  ['renamed.gguf', 2],
])('%s gets its row’s end token, in %i loads', async (file, loads) => {
  const fileInfo = { metadata: { general: { name: GPU_DEFAULT.name }, tokenizer: {} } };
  const load = vi.fn(async (options) => ({ ...options, fileInfo, dispose: vi.fn() }));
  const { model, row } = await loadModel({ supportsGpuOffloading: true, loadModel: load }, file);
  expect(row).toBe(GPU_DEFAULT);
  expect(model.metadataOverrides.tokenizer.ggml.eos_token_id).toBe(GPU_DEFAULT.endToken);
  expect(load).toHaveBeenCalledTimes(loads);
});
