import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { UnfinishedWarning } from './unfinished-warning';

export function LeaveDialog({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  return (
    <Dialog
      visible={visible}
      icon="exit-outline"
      title={t('leave.title')}
      message={t('leave.why')}
      onClose={onClose}
      actions={
        <>
          <Button compact variant="plain" label={t('action.cancel')} onPress={onClose} />
          <Button compact variant="destructive" label={t('leave.leave')} onPress={() => call.leave()} />
        </>
      }
    >
      <UnfinishedWarning />
    </Dialog>
  );
}
