import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Text } from '@/components/ui';
import { useName } from '@/features/call/hooks/use-call';
import { useViewer } from '@/features/captions/hooks/use-viewer';
import type { ChatState } from '@/features/chat/chat';
import { readingOfMessage } from '@/features/chat/reading';
import { useChat } from '@/features/chat/use-chat';

/** A message arrives before its translation, and is read out as it was typed if that takes longer than this. */
const TRANSLATION_WAIT_MS = 4000;
/** Messages that come together must all be in the page at once, or only the last would be read. */
const KEPT = 4;

interface Said {
  number: number;
  label: string;
  text: string;
  language?: string;
}

function Announcer({ selfId }: { selfId: string }) {
  const { t } = useTranslation('chat');
  const fromOthers = ({ messages }: ChatState) => messages.filter((message) => message.senderParticipantId !== selfId);
  const [number, setNumber] = useState(useChat((state) => fromOthers(state).length));
  const [said, setSaid] = useState<Said[]>([]);
  const next = useChat((state) => fromOthers(state).at(number));
  const name = useName(next?.senderParticipantId);
  const viewer = useViewer();

  const announce = useEffectEvent(() => {
    if (!next) return;
    const { original, translation = original } = readingOfMessage(next, viewer, false);
    const label = t('message.from', { name });
    if (Platform.OS === 'web') setSaid([...said, { number, label, ...translation }].slice(-KEPT));
    else AccessibilityInfo.announceForAccessibilityWithOptions(`${label} ${translation.text}`, { queue: true });
    setNumber(number + 1);
  });
  const readable = !next?.language || next.language === viewer.language || viewer.language in next.translations;
  const delay = next && (readable ? 0 : TRANSLATION_WAIT_MS);
  useEffect(() => {
    if (delay === undefined) return;
    const timer = setTimeout(announce, delay);
    return () => clearTimeout(timer);
  }, [delay, number]);

  return (
    <View testID="chat-announcer" aria-live="polite" className="absolute h-px w-px overflow-hidden opacity-0">
      {said.map(({ number: key, label, text, language }) => (
        <Text key={key}>
          {label} <Text lang={language}>{text}</Text>
        </Text>
      ))}
    </View>
  );
}

/** Has a screen reader say each new message from someone else, whether or not the chat is open. */
export function ChatAnnouncer({ selfId }: { selfId: string }) {
  return useChat(({ loaded }) => loaded) && <Announcer selfId={selfId} />;
}
