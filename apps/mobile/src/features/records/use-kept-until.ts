import { RETENTION_MS, type Meeting } from '@mvm/protocol';
import { useEffect, useState } from 'react';

/** When an ended meeting's records are deleted. Absent before its end, and from that moment on. */
export function useKeptUntil({ endedAt }: Meeting): string | undefined {
  const deletionMs = endedAt ? Date.parse(endedAt) + RETENTION_MS : 0;
  const [nowMs, setNowMs] = useState(() => Date.now());
  const kept = deletionMs > nowMs;

  useEffect(() => {
    if (!kept) return;
    const timer = setTimeout(() => setNowMs(deletionMs), Math.min(deletionMs - Date.now(), RETENTION_MS));
    return () => clearTimeout(timer);
  }, [kept, deletionMs]);

  return kept ? new Date(deletionMs).toISOString() : undefined;
}
