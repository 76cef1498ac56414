import type { SharedFile } from '@mvm/protocol';
import { useState } from 'react';
import { useAction } from '@/features/call/hooks/use-action';
import type { MemberAccess } from '@/features/meetings/member-access';
import { whileMoving } from '@/services/api/transfer';
import { KEEP_COPY_MS } from '@/utils/keep-copy';
import { device } from '../device/device';

/** `fraction` is how far the download has come, while there is one. */
export function useOpenFile(access: MemberAccess, file: SharedFile): { open: () => void; fraction?: number } {
  const [fraction, setFraction] = useState<number>();
  const { run } = useAction(async () => {
    setFraction(0);
    const copy = await whileMoving({ onProgress: setFraction }, (watched) =>
      device.download(access, file, watched),
    ).finally(() => setFraction(undefined));
    await device.handOver(copy, file).finally(() => setTimeout(() => copy.release(), KEEP_COPY_MS));
  });
  const open = () => {
    if (fraction === undefined) run();
  };
  return { open, fraction };
}
