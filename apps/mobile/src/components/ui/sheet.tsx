import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Rise } from './rise';
import { Text } from './text';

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

  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <Rise style={{ marginTop: 'auto', width: '100%', maxWidth: 560, maxHeight: '84%' }}>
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
      </Rise>
    </Overlay>
  );
}
