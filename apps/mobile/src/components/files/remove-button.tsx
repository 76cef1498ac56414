import type { SharedFile } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, IconButton } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';

export function RemoveButton({ file: { name }, onRemove }: { file: SharedFile; onRemove: () => Promise<unknown> }) {
  const { t } = useTranslation('files');
  const [confirming, setConfirming] = useState(false);
  const close = () => setConfirming(false);
  const remove = useAction(() => onRemove().finally(close));
  return (
    <>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('remove.name', { name })}
        onPress={() => setConfirming(true)}
      />
      <Dialog
        visible={confirming}
        icon="trash-outline"
        title={t('remove.title')}
        message={`${name}\n\n${t('remove.why')}`}
        onClose={close}
        actions={
          <>
            <Button compact variant="outline" label={t('remove.keep')} onPress={close} />
            <Button compact variant="destructive" label={t('remove.confirm')} busy={remove.busy} onPress={remove.run} />
          </>
        }
      />
    </>
  );
}
