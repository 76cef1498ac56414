import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion, useTheme } from '@/hooks';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

const RISE = 48;
const RISE_MS = 220;

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(RISE));

  useEffect(() => {
    Animated.timing(offset, {
      toValue: visible ? 0 : RISE,
      duration: still ? 0 : RISE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset, still, visible]);

  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <Animated.View
        style={{
          marginTop: 'auto',
          width: '100%',
          maxWidth: 560,
          maxHeight: '84%',
          transform: [{ translateY: offset }],
        }}
      >
        <View
          className="shrink rounded-t-[28px] border border-b-0"
          style={{ borderColor: colors.border, backgroundColor: colors.surface }}
        >
          <View className="flex-row items-center gap-3 p-4 pl-5">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-5" style={{ paddingBottom: bottom + 20 }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </Overlay>
  );
}
