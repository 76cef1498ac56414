import { mayContribute } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Pane } from '@/components/call/pane';
import { LiveNote } from '@/components/note/live-note';
import { Spinner } from '@/components/ui';
import type { Seat } from '@/features/call/state/call-state';
import { useNote } from '@/features/note/hooks/use-note';

export function NotePane({ seat, onClose }: { seat: Seat; onClose: () => void }) {
  const { t } = useTranslation('note');
  // If it fails to load, the call's banner says so and tries again.
  const isLoaded = useNote((state) => state.isLoaded);

  return (
    <Pane title={t('note.title')} closeLabel={t('note.close')} onClose={onClose}>
      {isLoaded ? <LiveNote editable={mayContribute(seat.meeting, seat.self)} /> : <Spinner />}
    </Pane>
  );
}
