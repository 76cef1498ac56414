import { useState } from 'react';
import { useCaptions } from '@/features/call/hooks/use-call';
import { useHasLasted } from './use-has-lasted';

const OFFER_MS = 20_000;

/** For a while after a return from another app, a function that opens the first missed line. */
export function useMissedOffer(open: (lineId: string) => void): (() => void) | undefined {
  const lineId = useCaptions(({ firstMissedId }) => firstMissedId);
  const [taken, setTaken] = useState<string>();
  const isOver = useHasLasted(lineId, OFFER_MS);
  if (lineId === undefined || isOver || taken === lineId) return undefined;
  return () => {
    setTaken(lineId);
    open(lineId);
  };
}
