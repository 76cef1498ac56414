import { getLlama, type Llama, LlamaLogLevel } from 'node-llama-cpp';

/**
 * The prebuilt llama.cpp, never compiled or downloaded here. Its `gpu` names a backend even where a driver has no
 * device, so `supportsGpuOffloading` is the test for a GPU.
 */
export const openLlama = (maxThreads: number): Promise<Llama> =>
  // A failure reaches the operator as one line, so llama.cpp's own account of it is left out.
  getLlama({ build: 'never', skipDownload: true, progressLogs: false, logLevel: LlamaLogLevel.fatal, maxThreads });
