import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { SettingsSheet } from '@/components/settings/settings-sheet';
import { BarText, IconButton, Text } from '@/components/ui';
import { useTheme } from '@/hooks';
import mark from '../../assets/mark.png';

export function HomeHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  return (
    <View
      className="flex-row items-center gap-3 rounded-full py-1 pl-2 pr-1"
      style={{ borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.surface }}
    >
      <Image aria-hidden source={mark} style={{ width: 36, height: 36 }} />
      <BarText>
        <Text role="heading" variant="strong" numberOfLines={2} style={{ lineHeight: 20 }} className="flex-1">
          {t('app.name')}
        </Text>
      </BarText>
      <IconButton variant="plain" icon="settings-outline" label={t('settings.title')} onPress={() => setOpen(true)} />
      <SettingsSheet visible={open} onClose={() => setOpen(false)} />
    </View>
  );
}
