import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

export function TranscriptNotice() {
  const { t } = useTranslation('call');
  return (
    <View className="flex-row gap-2">
      <Icon inText name="information-circle-outline" size={18} color="muted" />
      <Text variant="note" color="muted" className="flex-1">
        {t('prejoin.notice')}
      </Text>
    </View>
  );
}
