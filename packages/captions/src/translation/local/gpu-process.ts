import { serveParent } from '../../child/serve-parent.ts';
import type { GpuApi } from './gpu.ts';
import { openLlama } from './llama.ts';

serveParent(async (): Promise<GpuApi> => {
  const llama = await openLlama(1);
  const { free, unifiedSize } = await llama.getVramState();
  return { memory: () => ({ free, unifiedSize, padding: llama.vramPaddingSize }) };
});
