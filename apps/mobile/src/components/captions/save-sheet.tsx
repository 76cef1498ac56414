import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components/ui';
import { useSaveTranscript } from '@/features/captions/hooks/use-save-transcript';

export function SaveSheet({ visible, meeting, onClose }: { visible: boolean; meeting: Meeting; onClose: () => void }) {
  const { t } = useTranslation('captions');
  const text = useSaveTranscript(meeting, 'txt', onClose);
  const vtt = useSaveTranscript(meeting, 'vtt', onClose);
  return (
    <Sheet visible={visible} title={t('ended.save')} onClose={onClose}>
      <Text color="muted">{t('save.hint')}</Text>
      <Button icon="document-text-outline" label={t('save.text')} busy={text.busy} onPress={text.run} />
      <Button variant="outline" icon="film-outline" label={t('save.vtt')} busy={vtt.busy} onPress={vtt.run} />
    </Sheet>
  );
}
