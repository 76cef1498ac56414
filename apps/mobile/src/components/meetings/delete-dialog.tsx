import type { Meeting } from '@mvm/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, showToast } from '@/components/ui';
import { deleteMeeting, useMeetings } from '@/features/meetings/meetings';
import { meetingAt } from '@/features/meetings/order';
import { FailureBanner } from './failure-banner';

interface Props {
  meeting: Meeting;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteDialog({ meeting, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const { data = [] } = useMeetings();
  const ifOpen = meeting.repeats ? 'detail.deleteSeriesMessage' : 'detail.deleteMessage';
  const ifEnded =
    meetingAt(data, meeting.code)?.id === meeting.id ? 'detail.deleteEndedMessage' : 'detail.deleteEarlierMessage';
  const consequence = meeting.state === 'ended' ? ifEnded : ifOpen;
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
      message={t(consequence, { title: meeting.title })}
      onClose={onClose}
      actions={
        <>
          <Button compact variant="outline" label={t('common.cancel')} onPress={onClose} />
          <Button compact variant="destructive" label={t('detail.delete')} busy={isPending} onPress={() => mutate()} />
        </>
      }
    >
      <FailureBanner error={error} onSignIn={onClose} />
    </Dialog>
  );
}
