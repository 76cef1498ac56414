import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button } from '@/components/ui';
import type { Destination } from '@/features/joining/destination';
import { browserLink, installedAppLink } from '@/features/joining/other-apps';
import { canCapture, USER_AGENT } from '@/utils/browser';

/** Better places to open this meeting, if there are any. They stand below the form, and never in its way. */
export function OtherApps({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  if (destination.kind !== 'meeting' || !destination.server) return null;
  const inBrowser = canCapture() ? undefined : browserLink(USER_AGENT, destination.server, destination.code);
  const inApp = installedAppLink(USER_AGENT, destination.server, destination.code);

  return (
    <>
      {inBrowser && (
        <Banner
          status="muted"
          message={t('join.cannotCapture')}
          action={{ label: t('join.openInBrowser'), href: inBrowser }}
        />
      )}
      {inApp && (
        <View className="grow items-center justify-end">
          <Button compact variant="plain" icon="phone-portrait-outline" label={t('join.openInApp')} href={inApp} />
        </View>
      )}
    </>
  );
}
