import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTheme } from '@/hooks';
import { Icon, type IconName } from './icon';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  visible: boolean;
  icon: IconName;
  title: string;
  message?: string;
  onClose: () => void;
  /** Compact buttons, the main one last. */
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({ visible, icon, title, message, onClose, actions, children }: Props) {
  const { colors } = useTheme();
  const width = Math.min(useWindowDimensions().width - 32, 420);
  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <View
        className="my-auto max-h-[84%] overflow-hidden rounded-3xl"
        style={{ width, borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.surface }}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 p-5">
            <View className="flex-row items-center gap-3">
              <View
                className="h-10 w-10 items-center justify-center rounded-full"
                style={{ backgroundColor: colors.primaryTint }}
              >
                <Icon name={icon} color="primary" />
              </View>
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
            </View>
            {message !== undefined && <Text color="muted">{message}</Text>}
            {children}
            <View className="flex-row flex-wrap justify-end gap-2">{actions}</View>
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
