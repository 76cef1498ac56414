import { formatCode, meetingLink } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { copyLink } from '@/features/invitations';
import { browserLink } from '@/features/joining/other-apps';
import { USER_AGENT } from '@/utils/browser';

/** The ways from a browser that can't capture to one that can. The steps always show, as a link may do nothing. */
export function WaysToBrowser() {
  const { t } = useTranslation(['call', 'app']);
  const { server, preview } = useCallSession().entry;
  const href = browserLink(USER_AGENT, server, preview.code);
  const copy = () => copyLink(meetingLink(server, preview.code));

  return (
    <View className="gap-3">
      {href && <Button compact variant="outline" icon="open-outline" label={t('app:join.openInBrowser')} href={href} />}
      <Text variant="original" color="muted">
        {t('builtIn.steps')}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text variant="note" color="muted">
            {t('app:invitation.code')}
          </Text>
          <Text selectable variant="strong">
            {formatCode(preview.code)}
          </Text>
        </View>
        <Button compact variant="plain" icon="link-outline" label={t('app:invitation.copyLink')} onPress={copy} />
      </View>
    </View>
  );
}
