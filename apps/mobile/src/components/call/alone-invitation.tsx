import { formatCode, type Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconButton, Text } from '@/components/ui';
import { useInvite } from '@/features/invitations';
import { useFewWords } from '@/hooks';
import { InviteOptions } from './invite-options';

export function AloneInvitation({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation('call');
  const { invite } = useInvite(meeting);
  const narrow = useFewWords();
  const button = { label: t('invite.invite'), onPress: invite };
  return (
    <Card
      testID="alone-invitation"
      className="w-full max-w-page flex-row items-center gap-2 self-center"
      style={{ borderRadius: 22, padding: 8, paddingLeft: 14 }}
    >
      <View className="flex-1">
        <Text variant="note" color="muted">
          {t('invite.alone')}
        </Text>
        <Text selectable variant="strong">
          {formatCode(meeting.code)}
        </Text>
      </View>
      <InviteOptions iconOnly meeting={meeting} />
      {narrow ? <IconButton variant="solid" icon="share-outline" {...button} /> : <Button compact {...button} />}
    </Card>
  );
}
