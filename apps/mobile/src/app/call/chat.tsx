import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pane } from '@/components/call/pane';
import { Composer } from '@/components/chat/composer';
import { MessageList, type MessageListHandle } from '@/components/chat/message-list';
import type { Seat } from '@/features/call/state/call-state';

export function ChatPane({ seat, onClose }: { seat: Seat; onClose: () => void }) {
  const { t } = useTranslation('chat');
  const list = useRef<MessageListHandle>(null);
  return (
    <Pane title={t('pane.title')} closeLabel={t('pane.close')} onClose={onClose}>
      <MessageList ref={list} selfId={seat.self.id} />
      <Composer onSent={() => list.current?.showNewest()} />
    </Pane>
  );
}
