import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { unfinishedOf } from '@/features/call/unfinished';

export function UnfinishedWarning() {
  const { t } = useTranslation('call');
  const { note, chat, files } = useCallSession();
  const kinds = unfinishedOf(useStore(note.store), useStore(chat.store), useStore(files.store));
  if (kinds.length === 0) return null;
  return <Banner status="muted" message={kinds.map((kind) => t(`leave.${kind}`)).join('\n')} />;
}
