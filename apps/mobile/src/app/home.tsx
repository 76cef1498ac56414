import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HomeHeader } from '@/components/home-header';
import { MeetingList } from '@/components/meetings/meeting-list';
import { Banner, Button, Gradient, Screen, Text } from '@/components/ui';
import { useNewMeeting } from '@/features/meetings/use-new-meeting';
import { useOnline, useTheme } from '@/hooks';
import type { ScreenProps } from './navigation/routes';
import { AttendedMeetings } from './record-slots';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useOnline();
  const newMeeting = useNewMeeting();

  return (
    <Screen header={<HomeHeader />}>
      {!online && <Banner status="muted" icon="cloud-offline-outline" message={t('home.offline')} />}
      <View className="gap-3 overflow-hidden rounded-[30px] border p-5" style={{ borderColor: colors.border }}>
        <Gradient name="callPanel" />
        <Text variant="title" className="pb-3 pt-1">
          {t('home.headline')}
        </Text>
        <Button
          icon="enter-outline"
          label={t('home.join')}
          disabled={!online}
          onPress={() => navigation.navigate('Join')}
        />
        <Button
          variant="outline"
          icon="add"
          label={t('home.new')}
          disabled={!online}
          busy={newMeeting.isPending}
          onPress={() => newMeeting.mutate()}
        />
      </View>
      <AttendedMeetings />
      <MeetingList />
    </Screen>
  );
}
