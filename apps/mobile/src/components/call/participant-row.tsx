import { LANGUAGES, type Participant } from '@mvm/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useName } from '@/features/call/hooks/use-call';
import { Avatar } from './avatar';
import { MuteButton } from './mute-button';

interface Props {
  participant: Participant;
  isSelf?: boolean;
  presents?: boolean;
  canMute?: boolean;
  /** What the host can do about someone who waits. */
  children?: ReactNode;
}

export function ParticipantRow({
  participant: { id, role, status, captionLanguage, micOn },
  isSelf,
  presents,
  canMute,
  children,
}: Props) {
  const { t } = useTranslation('call');
  const name = useName(id);
  const waiting = status === 'waiting';
  return (
    <View testID="participant" className="min-h-11 flex-row items-center gap-3">
      <Avatar name={name} size={40} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {isSelf ? t('people.you', { name }) : name}
        </Text>
        <Text variant="note" color="muted">
          {!waiting && `${t(`role.${role}`)} · `}
          {presents && role === 'host' && `${t('role.presenter')} · `}
          <Text variant="note" color="muted" lang={captionLanguage}>
            {LANGUAGES[captionLanguage].nativeName}
          </Text>
        </Text>
      </View>
      {children}
      {!waiting && (micOn && canMute ? <MuteButton participantId={id} /> : <MicState on={micOn} />)}
    </View>
  );
}

function MicState({ on }: { on: boolean }) {
  const { t } = useTranslation('call');
  return (
    <View accessible role="img" aria-label={t(on ? 'microphone.on' : 'microphone.off')} className="w-11 items-center">
      <Icon name={on ? 'mic-outline' : 'mic-off-outline'} color={on ? 'success' : 'muted'} />
    </View>
  );
}
