import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, useWindowShape } from '@/hooks';
import { BarText } from './bar-text';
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
  const shape = useWindowShape();
  const centred = shape === 'roomy';

  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <Rise
        style={{
          marginTop: 'auto',
          marginBottom: centred ? 'auto' : 0,
          width: '100%',
          maxWidth: 560,
          maxHeight: shape === 'low' ? '96%' : '84%',
        }}
      >
        <View
          className={`shrink overflow-hidden border ${centred ? 'rounded-[28px]' : 'rounded-t-[28px] border-b-0'}`}
          style={{ borderColor: colors.border, backgroundColor: colors.surface }}
        >
          <View className="flex-row items-center gap-3 p-4 pb-3 pl-5">
            <BarText>
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
            </BarText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-5 pt-1" style={{ paddingBottom: (centred ? 0 : bottom) + 20 }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </Rise>
    </Overlay>
  );
}
