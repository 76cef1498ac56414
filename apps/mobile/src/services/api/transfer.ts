import { REQUEST_TIMEOUT_MS } from '@mvm/protocol';
import { ApiError } from './errors';

export interface TransferOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Runs an upload or a download for as long as it takes. It times out only after 15 s without progress. */
export async function whileMoving<Result>(
  { signal, onProgress }: TransferOptions,
  transfer: (watched: Required<TransferOptions>) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  let running = true;
  signal?.addEventListener('abort', abort);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(fraction) {
        // axios throttles its reports, so the last may come after the answer.
        if (!running) return;
        clearTimeout(timer);
        timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? new ApiError('timeout') : error;
  } finally {
    running = false;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
