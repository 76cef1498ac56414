import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useCallSession, useName } from '@/features/call/hooks/use-call';
import { useViewer } from '@/features/captions/hooks/use-viewer';
import type { ShownMessage } from '@/features/chat/chat';
import { readingOfMessage } from '@/features/chat/reading';
import { useTheme } from '@/hooks';

/** Making a format takes far longer than drawing a row. */
const clocks = new Map<string, Intl.DateTimeFormat>();

function timeOfDay(instant: string, language: string): string {
  const clock = clocks.get(language) ?? new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });
  clocks.set(language, clock);
  return clock.format(new Date(instant));
}

function Retry({ id }: { id: string }) {
  const { t } = useTranslation('chat');
  const { chat } = useCallSession();
  return (
    <Touchable
      aria-live="polite"
      onPress={() => chat.retry(id)}
      className="max-w-full flex-row items-center gap-1 px-1"
    >
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text variant="label" color="danger" className="shrink">
        {t('message.failed')}
      </Text>
    </Touchable>
  );
}

export const MessageRow = memo(function MessageRow({ message, isOwn }: { message: ShownMessage; isOwn: boolean }) {
  const { t, i18n } = useTranslation('chat');
  const { colors } = useTheme();
  const sender = useName(message.senderParticipantId);
  const { original, translation } = readingOfMessage(message, useViewer(), isOwn);
  const { id, status, sentAt } = message;
  const ground = isOwn
    ? { backgroundColor: colors.primaryFill[0], borderColor: colors.primaryFill[0] }
    : { backgroundColor: colors.raised, borderColor: colors.border };

  return (
    <View testID="chat-message" className={`gap-1 px-3 py-1.5 ${isOwn ? 'items-end' : 'items-start'}`}>
      <View className="max-w-full flex-row items-center gap-2 px-1">
        <Text variant="label" color="primary" numberOfLines={1} className="shrink">
          {isOwn ? t('message.you') : sender}
        </Text>
        {status !== 'failed' && (
          <Text variant="note" color="muted" className="shrink-0">
            {sentAt ? timeOfDay(sentAt, i18n.language) : t('message.pending')}
          </Text>
        )}
      </View>
      <View className="max-w-[88%] gap-1.5 overflow-hidden rounded-2xl border px-3 py-2" style={ground}>
        <Text testID="chat-text" selectable color={isOwn ? 'onFill' : 'text'} lang={original.language}>
          {original.text}
        </Text>
        {translation && (
          <View className="flex-row gap-1.5 border-t pt-1.5" style={{ borderColor: colors.border }}>
            <View className="pt-1">
              <Icon name="language-outline" size={16} color="primary" />
            </View>
            <Text testID="chat-translation" selectable color="primary" lang={translation.language} className="shrink">
              {translation.text}
            </Text>
          </View>
        )}
      </View>
      {status === 'failed' && <Retry id={id} />}
    </View>
  );
});
