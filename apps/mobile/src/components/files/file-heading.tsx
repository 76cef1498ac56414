import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, Text, type IconName } from '@/components/ui';

/** A file's icon and name, with `children` under the name. The name is never cut, since its ending says what it is. */
export function FileHeading({ icon, name, children }: { icon: IconName; name: string; children: ReactNode }) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <IconDisc name={icon} />
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        {children}
      </View>
    </View>
  );
}
