import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarText, IconButton, Text, useTapGuard } from '@/components/ui';
import { usePaneFocus, useTheme } from '@/hooks';

interface Props {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** Buttons before the close button. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of what stands beside the video on a wide screen, and in its place on a phone. */
export function Pane({ title, closeLabel, onClose, actions, children }: Props) {
  const { colors } = useTheme();
  const pane = usePaneFocus(onClose);
  useTapGuard();
  return (
    <View
      ref={pane}
      role="region"
      tabIndex={-1}
      aria-label={title}
      className="flex-1 overflow-hidden rounded-[30px] border"
      style={{ borderColor: colors.border, backgroundColor: colors.surface }}
    >
      <View className="flex-row items-center border-b px-3 py-2" style={{ borderColor: colors.border }}>
        <BarText>
          <Text role="heading" variant="subtitle" numberOfLines={1} className="flex-1 pl-1">
            {title}
          </Text>
        </BarText>
        {actions}
        <IconButton icon="close" label={closeLabel} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}
