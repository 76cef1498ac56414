import { clockTime } from '@mvm/protocol/transcript';
import { useEffect, useState } from 'react';
import { Text } from '@/components/ui';

export function Elapsed({ since }: { since: string }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="note" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
      {clockTime(now - Date.parse(since))}
    </Text>
  );
}
