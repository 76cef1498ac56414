import { getLlama, type Llama, LlamaLogLevel } from 'node-llama-cpp';
import { explained, loaderComplaint } from './load-failure.ts';

/**
 * The prebuilt llama.cpp, never compiled or downloaded here. Its `gpu` names a backend even where a driver has no
 * device, so `supportsGpuOffloading` is the test for a GPU.
 */
export async function openLlama(maxThreads: number): Promise<Llama> {
  // A failure reaches the operator as one line, so llama.cpp's own account of it is left out.
  const quiet = { progressLogs: false, logLevel: LlamaLogLevel.fatal };
  try {
    return await getLlama({ build: 'never', skipDownload: true, maxThreads, ...quiet });
  } catch (error) {
    const complaint = await loaderComplaint();
    throw complaint ? new Error(explained(complaint), { cause: error }) : error;
  }
}
