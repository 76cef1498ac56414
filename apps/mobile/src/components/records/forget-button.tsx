import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, IconButton } from '@/components/ui';
import { forgetAttended } from '@/features/records/attended';
import { useGoBack } from '@/hooks';

/** For a device that others use too. */
export function ForgetButton({ id }: { id: string }) {
  const { t } = useTranslation(['records', 'app']);
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  function forget() {
    close();
    goBack();
    forgetAttended(id);
  }
  return (
    <>
      <IconButton icon="trash-outline" label={t('forget.title')} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        icon="trash-outline"
        title={t('forget.title')}
        message={t('forget.why')}
        onClose={close}
        actions={
          <>
            <Button compact variant="outline" label={t('app:common.cancel')} onPress={close} />
            <Button compact variant="destructive" label={t('forget.confirm')} onPress={forget} />
          </>
        }
      />
    </>
  );
}
