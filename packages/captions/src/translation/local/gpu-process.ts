import { serveParent } from '../../child/serve-parent.ts';
import { openLlama } from './llama.ts';

serveParent(async () => {
  const { supportsGpuOffloading } = await openLlama(1);
  return { hasGpu: () => supportsGpuOffloading };
});
