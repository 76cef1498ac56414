import { TICKET_MINUTES } from '@mvm/protocol/transcript';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button } from '@/components/ui';
import { copyLink } from '@/features/invitations';
import { outsideLink } from '@/features/joining/other-apps';
import type { Handed } from '@/features/records/use-download';
import { useIsAhead } from '@/features/records/use-kept-until';
import { USER_AGENT } from '@/utils/browser';

/** No page can tell whether a messenger's browser saved a file, so the way round stays in view while it works. */
export function DownloadHelp({ handed }: { handed: Handed | undefined }) {
  const { t } = useTranslation(['records', 'app']);
  const works = useIsAhead(handed?.untilMs ?? 0);
  if (!handed || !works) return null;
  const href = outsideLink(USER_AGENT, handed.url);
  return (
    <View className="gap-1">
      <Banner message={t('help.nothingSaved', { minutes: TICKET_MINUTES })} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          compact
          variant="plain"
          icon="copy-outline"
          label={t('help.copy')}
          onPress={() => copyLink(handed.url)}
        />
        {href && <Button compact variant="plain" icon="open-outline" label={t('app:join.openInBrowser')} href={href} />}
      </View>
    </View>
  );
}
