import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Notice, Spinner } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useFollowLive } from '@/features/captions/hooks/use-follow-live';
import type { ShownMessage } from '@/features/chat/chat';
import { useChat } from '@/features/chat/use-chat';
import { MessageRow } from './message-row';

const FROM_THE_END = { startRenderingFromBottom: true };
const keyOf = ({ senderParticipantId, id }: ShownMessage) => `${senderParticipantId}:${id}`;

export interface MessageListHandle {
  showNewest(): void;
}

export function MessageList({ selfId, ref }: { selfId: string; ref: Ref<MessageListHandle> }) {
  const { t } = useTranslation('chat');
  const { chat } = useCallSession();
  const messages = useChat((state) => state.messages);
  const loaded = useChat((state) => state.loaded);
  const { following, backToLive, listProps } = useFollowLive<ShownMessage>();
  const renderMessage = useCallback(
    ({ item }: { item: ShownMessage }) => <MessageRow message={item} isOwn={item.senderParticipantId === selfId} />,
    [selfId],
  );

  useImperativeHandle(ref, () => ({ showNewest: backToLive }));
  useEffect(() => {
    chat.setReading(following);
    return () => chat.setReading(false);
  }, [chat, following]);

  if (messages.length === 0) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
        {loaded ? (
          <Notice icon="chatbubbles-outline" title={t('empty.title')} message={t('empty.hint')} />
        ) : (
          <Spinner />
        )}
      </ScrollView>
    );
  }
  return (
    <View testID="chat-list" className="flex-1">
      <FlashList
        {...listProps}
        tabIndex={0}
        data={messages}
        renderItem={renderMessage}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={FROM_THE_END}
        keyboardShouldPersistTaps="handled"
      />
      {!following && (
        <View className="absolute bottom-3 self-center">
          <Button compact icon="arrow-down" label={t('list.newest')} onPress={backToLive} />
        </View>
      )}
    </View>
  );
}
