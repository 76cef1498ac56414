import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';

/** A question above the stage. `children` are its answers, as compact buttons. */
export function Prompt({ text, children }: { text: string; children: ReactNode }) {
  return (
    <Card
      role="alert"
      className="flex-row flex-wrap items-center justify-end gap-x-1"
      style={{ padding: 8, paddingLeft: 16 }}
    >
      <View className="shrink grow basis-24">
        <Text variant="label" numberOfLines={4}>
          {text}
        </Text>
      </View>
      {children}
    </Card>
  );
}
