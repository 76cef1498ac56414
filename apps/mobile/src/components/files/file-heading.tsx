import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import { useTheme } from '@/hooks';

/** A file's icon and name, with `children` under the name. */
export function FileHeading({ icon, name, children }: { icon: IconName; name: string; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <View
        className="h-10 w-10 items-center justify-center rounded-xl"
        style={{ backgroundColor: colors.primaryTint }}
      >
        <Icon name={icon} color="primary" />
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={3}>
          {name}
        </Text>
        {children}
      </View>
    </View>
  );
}
