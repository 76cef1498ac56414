import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';

/** Pre-join's notice, for someone who passed it by and now wants to speak. */
export function SpeakingNotice({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('call');
  const session = useCallSession();
  const speak = () => {
    session.acceptNotice();
    session.devices.toggle('microphone');
    onClose();
  };
  return (
    <Dialog
      visible={visible}
      icon="information-circle-outline"
      title={t('prejoin.beforeSpeaking')}
      message={t('prejoin.notice')}
      onClose={onClose}
      actions={
        <>
          <Button compact variant="outline" label={t('action.cancel')} onPress={onClose} />
          <Button compact label={t('microphone.turnOn')} onPress={speak} />
        </>
      }
    />
  );
}
