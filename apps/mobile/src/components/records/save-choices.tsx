import type { LanguageCode } from '@mvm/protocol';
import type { TranscriptExport } from '@mvm/protocol/transcript';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import type { MemberAccess } from '@/features/meetings/member-access';
import { useDownload } from '@/features/records/use-download';
import { useWording } from '@/features/records/use-wording';
import { DownloadHelp } from './download-help';

interface Props {
  access: MemberAccess;
  language: LanguageCode;
  instead?: (request: TranscriptExport) => Promise<boolean>;
  onSaved?: () => void;
}

function useSaving({ access, language, ...options }: Props) {
  const wording = useWording();
  const { save, busyWith, handed } = useDownload(access, options);
  const as = (kind: TranscriptExport['kind']) => ({
    busy: busyWith === kind,
    onPress: () => save({ kind, language, ...wording }),
  });
  return { as, handed };
}

/** Every format in which a record can be saved, the same in each place that saves. */
export function SaveChoices(props: Props) {
  const { t } = useTranslation('records');
  const { as, handed } = useSaving(props);
  return (
    <View className="gap-2">
      <DownloadHelp handed={handed} />
      <Button variant="outline" icon="download-outline" label={t('save.everything')} {...as('html')} />
      <Text variant="note" color="muted" className="text-center">
        {t('save.everythingHint')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button compact variant="plain" icon="document-text-outline" label={t('save.text')} {...as('txt')} />
        <Button compact variant="plain" icon="film-outline" label={t('save.vtt')} {...as('vtt')} />
      </View>
    </View>
  );
}

/** The main action of Meeting ended: the transcript as text, in one tap. */
export function SaveTextButton(props: Props) {
  const { t } = useTranslation('captions');
  const { as, handed } = useSaving(props);
  return (
    <>
      <DownloadHelp handed={handed} />
      <Button icon="download-outline" label={t('ended.save')} {...as('txt')} />
    </>
  );
}
