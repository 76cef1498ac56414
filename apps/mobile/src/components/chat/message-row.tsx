import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useCallSession, useName } from '@/features/call/hooks/use-call';
import { usePersonColor } from '@/features/captions/hooks/use-person-color';
import type { ShownMessage } from '@/features/chat/chat';
import { dateLocale } from '@/utils/date-locale';
import { Bubble } from './bubble';

/** Making a format takes far longer than drawing a row. */
const clocks = new Map<string, Intl.DateTimeFormat>();

function timeOfDay(instant: string, language: string): string {
  const clock = clocks.get(language) ?? new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });
  clocks.set(language, clock);
  return clock.format(new Date(instant));
}

function FailedMessage({ message }: { message: ShownMessage }) {
  const { t } = useTranslation('chat');
  const { chat } = useCallSession();
  return (
    <Touchable onPress={() => chat.retry(message.id)} className="w-full items-end gap-1">
      <Bubble message={message} isOwn />
      <View className="max-w-full flex-row items-center gap-1 px-1">
        <Icon name="alert-circle-outline" size={18} color="danger" />
        <Text variant="label" color="danger" className="shrink">
          {t('message.failed')}
        </Text>
      </View>
    </Touchable>
  );
}

export const MessageRow = memo(function MessageRow({ message, isOwn }: { message: ShownMessage; isOwn: boolean }) {
  const { t, i18n } = useTranslation('chat');
  const { senderParticipantId, status, sentAt } = message;
  const sender = useName(senderParticipantId);
  const color = usePersonColor(senderParticipantId);
  return (
    <View testID="chat-message" className={`gap-1 px-3 py-1.5 ${isOwn ? 'items-end' : 'items-start'}`}>
      <View className="max-w-full flex-row items-center gap-2 px-1">
        <Text variant="label" numberOfLines={1} className="shrink" style={{ color }}>
          {isOwn ? t('message.you') : sender}
        </Text>
        {status !== 'failed' && (
          <Text variant="note" color="muted" className="shrink-0">
            {sentAt ? timeOfDay(sentAt, dateLocale(i18n.language)) : t('message.pending')}
          </Text>
        )}
      </View>
      {status === 'failed' ? <FailedMessage message={message} /> : <Bubble message={message} isOwn={isOwn} />}
    </View>
  );
});
