import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useAnnouncements, type Announcement } from '@/features/captions/hooks/use-announcements';

/** Lines that end together must all be in the page at once, or only the last would be read. */
const KEPT = 4;

export function CaptionAnnouncer() {
  const [said, setSaid] = useState<Announcement[]>([]);
  useAnnouncements((next) =>
    setSaid((before) => [...before.filter(({ lineId }) => lineId !== next.lineId), next].slice(-KEPT)),
  );
  return (
    <View testID="announcer" aria-live="polite" className="absolute h-px w-px overflow-hidden opacity-0">
      {said.map(({ key, label, passage }) => (
        <Text key={key}>
          {label} {passage && <Text lang={passage.language}>{passage.text}</Text>}
        </Text>
      ))}
    </View>
  );
}
