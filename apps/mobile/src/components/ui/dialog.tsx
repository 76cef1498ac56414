import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTheme } from '@/hooks';
import { BarText } from './bar-text';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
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
  /** How many there are, which decides whether they fit one row. */
  actionCount?: number;
  children?: ReactNode;
}

const WIDTH_PER_ACTION = 150;

export function Dialog({ visible, icon, title, message, onClose, actions, actionCount = 2, children }: Props) {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const width = Math.min(window.width - 32, 460);
  const stacked = width < actionCount * WIDTH_PER_ACTION * window.fontScale;
  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <View
        className="my-auto max-h-[92%] overflow-hidden rounded-3xl"
        style={{ width, borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.surface }}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 p-5">
            <View className="flex-row items-center gap-3">
              <IconDisc name={icon} />
              <BarText>
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
              </BarText>
            </View>
            {message !== undefined && <Text color="muted">{message}</Text>}
            {children}
            <View className={`gap-2 ${stacked ? 'flex-col-reverse' : 'flex-row flex-wrap justify-end'}`}>
              {actions}
            </View>
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
