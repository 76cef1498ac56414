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

const RADIUS = 28;

export function Sheet({ visible, title, onClose, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const shape = useWindowShape();
  const centred = shape === 'roomy';
  const corners = centred
    ? { borderRadius: RADIUS }
    : { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS, borderBottomWidth: 0 };

  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <Rise
        place={{
          marginTop: 'auto',
          marginBottom: centred ? 'auto' : 0,
          width: '100%',
          maxWidth: 560,
          maxHeight: shape === 'low' ? '96%' : '84%',
        }}
        frame={{
          flexShrink: 1,
          overflow: 'hidden',
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.surface,
          ...corners,
        }}
        onDismiss={onClose}
        handle={
          <View className="flex-row items-center gap-3 p-4 pb-3 pl-5">
            <BarText>
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
            </BarText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        }
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-5 pt-1" style={{ paddingBottom: (centred ? 0 : bottom) + 20 }}>
            {children}
          </View>
        </ScrollView>
      </Rise>
    </Overlay>
  );
}
