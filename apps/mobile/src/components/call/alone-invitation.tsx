import { formatCode, type Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useInvite } from '@/features/invitations';
import { InviteOptions } from './invite-options';

export function AloneInvitation({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation('call');
  const { invite } = useInvite(meeting);
  return (
    <Card
      testID="alone-invitation"
      className="w-full max-w-page flex-row items-center gap-2 self-center"
      style={{ borderRadius: 22, padding: 10, paddingLeft: 14 }}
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
      <Button compact label={t('invite.invite')} onPress={invite} />
    </Card>
  );
}
