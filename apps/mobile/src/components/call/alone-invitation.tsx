import { formatCode, type Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconButton, Text } from '@/components/ui';
import { useSize } from '@/features/call/hooks/use-size';
import { useInvite } from '@/features/invitations';
import { useFewWords } from '@/hooks';
import { InviteOptions } from './invite-options';

/** Any narrower, as beside the captions on a small phone, and a worded button would break the code in two. */
const ROOM_FOR_WORD = 300;

export function AloneInvitation({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation('call');
  const { invite } = useInvite(meeting);
  const [size, onLayout] = useSize();
  const narrow = useFewWords() || (size !== undefined && size.width < ROOM_FOR_WORD);
  const button = { label: t('invite.invite'), onPress: invite };
  return (
    <Card
      testID="alone-invitation"
      onLayout={onLayout}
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
