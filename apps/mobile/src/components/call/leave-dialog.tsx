import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { UnfinishedWarning } from './unfinished-warning';

export function LeaveDialog({ visible, isHost, onClose }: { visible: boolean; isHost: boolean; onClose: () => void }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const end = useAction(() => call.endForAll());
  return (
    <Dialog
      visible={visible}
      icon="exit-outline"
      title={t('leave.title')}
      message={t(isHost ? 'leave.hostWhy' : 'leave.why')}
      onClose={onClose}
      actionCount={isHost ? 3 : 2}
      actions={
        <>
          <Button compact variant="plain" label={t('action.cancel')} onPress={onClose} />
          <Button
            compact
            variant={isHost ? 'outline' : 'destructive'}
            label={t('leave.leave')}
            onPress={() => call.leave()}
          />
          {isHost && (
            <Button compact variant="destructive" label={t('leave.endForAll')} busy={end.busy} onPress={end.run} />
          )}
        </>
      }
    >
      <UnfinishedWarning />
    </Dialog>
  );
}
