import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '@/components/ui';

export function TermsLink({ meetingId, onOpen }: { meetingId: string; onOpen?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => {
    onOpen?.();
    navigation.navigate('Terms', { id: meetingId });
  };
  return (
    <Touchable onPress={open}>
      <Card>
        <View className="flex-row items-center gap-3">
          <Icon name="book-outline" size={22} color="primary" />
          <View className="flex-1">
            <Text variant="label">{t('detail.terms')}</Text>
            <Text variant="note" color="muted">
              {t('detail.termsHint')}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
      </Card>
    </Touchable>
  );
}
