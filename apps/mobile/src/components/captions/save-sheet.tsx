import { useTranslation } from 'react-i18next';
import { SaveChoices } from '@/components/records/save-choices';
import { Sheet, Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { seatOf, type Seat } from '@/features/call/state/call-state';
import { useCallRecord } from '@/features/records/use-call-record';

function Choices({ seat, onSaved }: { seat: Seat; onSaved: () => void }) {
  return <SaveChoices {...useCallRecord(seat)} onSaved={onSaved} />;
}

export function SaveSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('captions');
  const seat = useCall(({ phase }) => seatOf(phase));
  return (
    <Sheet visible={visible} title={t('ended.save')} onClose={onClose}>
      <Text color="muted">{t('save.hint')}</Text>
      {seat && <Choices seat={seat} onSaved={onClose} />}
    </Sheet>
  );
}
