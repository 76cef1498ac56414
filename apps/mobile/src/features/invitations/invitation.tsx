import { formatCode } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Card, IconDisc, Text, Touchable, type IconName } from '@/components/ui';
import { isLoopback } from '@/utils/server-address';
import type { InvitedMeeting } from './invitation-text';
import { QrSheet } from './qr-sheet';
import { useInvite } from './use-invite';

const LAN_COMMANDS = { inCheckout: 'npm start -- --lan', installed: 'mvm serve --lan' };

/** A meeting's code and link, with every way of passing them on. */
export function Invitation({ meeting }: { meeting: InvitedMeeting }) {
  const { t } = useTranslation();
  const { invite, copyLink, copyCode, addToCalendar } = useInvite(meeting);
  const [showingQr, setShowingQr] = useState(false);

  return (
    <Card className="gap-4">
      <View className="items-center gap-1">
        <Text variant="note" color="muted">
          {t('invitation.code')}
        </Text>
        <Text selectable variant="title" className="tracking-widest">
          {formatCode(meeting.code)}
        </Text>
        <Text selectable variant="original" color="primary" className="max-w-full text-center">
          {meeting.link}
        </Text>
      </View>
      <Button variant="outline" icon="share-outline" label={t('invitation.invite')} onPress={invite} />
      <View className="flex-row justify-center gap-1">
        <Shortcut icon="link-outline" label={t('invitation.copyLink')} onPress={copyLink} />
        <Shortcut icon="copy-outline" label={t('invitation.copyCode')} onPress={copyCode} />
        <Shortcut icon="qr-code-outline" label={t('invitation.qr')} onPress={() => setShowingQr(true)} />
        {addToCalendar && <Shortcut icon="calendar-outline" label={t('invitation.calendar')} onPress={addToCalendar} />}
      </View>
      {isLoopback(meeting.link) && <Banner status="muted" message={t('invitation.localOnly', LAN_COMMANDS)} />}
      <QrSheet meeting={meeting} visible={showingQr} onClose={() => setShowingQr(false)} />
    </Card>
  );
}

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} className="flex-1 items-center gap-1.5">
      <IconDisc name={icon} size={44} />
      <Text variant="note" className="max-w-full text-center">
        {label}
      </Text>
    </Touchable>
  );
}
