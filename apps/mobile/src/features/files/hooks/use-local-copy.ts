import type { SharedFile } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { MemberAccess } from '@/features/meetings/member-access';
import { whileMoving } from '@/services/api/transfer';
import { queryClient } from '@/services/query-client';
import { device } from '../device/device';
import type { LocalCopy } from '../device/types';
import type { DrawOutcome } from '../draw-outcome';

const KEY = 'local-copy';

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.meta?.holds === KEY) (query.state.data as LocalCopy | undefined)?.release();
});

/** The URI of a presented file's copy. It stays a few minutes after use, as on a phone any pane takes the stage away. */
export function useLocalCopy(
  access: MemberAccess,
  file: SharedFile,
  onOutcome: (outcome: DrawOutcome) => void,
): string | undefined {
  const { data, isError } = useQuery({
    queryKey: [KEY, file.id],
    queryFn: () => whileMoving({}, (watched) => device.download(access, file, watched)),
    staleTime: Infinity,
    meta: { holds: KEY },
  });
  useEffect(() => {
    if (isError) onOutcome({ status: 'failed', reason: 'unreachable' });
  }, [isError, onOutcome]);
  return data?.uri;
}
