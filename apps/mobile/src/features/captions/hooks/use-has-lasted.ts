import { useEffect, useState } from 'react';

/** Whether there is a key, and it has stayed the same for this long. */
export function useHasLasted(key: string | undefined, ms: number): boolean {
  const [lasted, setLasted] = useState<string>();
  useEffect(() => {
    if (key === undefined) return;
    const timer = setTimeout(() => setLasted(key), ms);
    return () => clearTimeout(timer);
  }, [key, ms]);
  return key !== undefined && key === lasted;
}
