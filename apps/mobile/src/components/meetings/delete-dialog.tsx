import type { Meeting } from '@mvm/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Dialog, showToast } from '@/components/ui';
import { deleteMeeting } from '@/features/meetings/meetings';
import { useErrorText } from '@/hooks';

interface Props {
  meeting: Meeting;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteDialog({ meeting, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteMeeting(meeting.id),
    onSuccess: () => {
      onDeleted();
      showToast(t('detail.deleted'));
    },
  });

  return (
    <Dialog
      visible
      icon="trash-outline"
      title={t('detail.deleteTitle')}
      message={t(meeting.state === 'ended' ? 'detail.deleteEndedMessage' : 'detail.deleteMessage', {
        title: meeting.title,
      })}
      onClose={onClose}
      actions={
        <>
          <Button compact variant="outline" label={t('common.cancel')} onPress={onClose} />
          <Button compact variant="destructive" label={t('detail.delete')} busy={isPending} onPress={() => mutate()} />
        </>
      }
    >
      {error && <Banner status="error" message={errorText(error)} />}
    </Dialog>
  );
}
