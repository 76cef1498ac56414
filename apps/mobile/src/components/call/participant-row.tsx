import { LANGUAGES, type Participant } from '@mvm/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useName } from '@/features/call/hooks/use-call';
import { Avatar } from './avatar';
import { HandMark } from './hand-mark';
import { MuteButton } from './mute-button';

interface Props {
  participant: Participant;
  isSelf?: boolean;
  presents?: boolean;
  canMute?: boolean;
  /** The host's buttons. */
  children?: ReactNode;
}

export function ParticipantRow({ participant, isSelf, presents, canMute, children }: Props) {
  const { id, role, status, captionLanguage, micOn, handRaisedAt, allowedToSpeak, away, returning } = participant;
  const { t } = useTranslation('call');
  const name = useName(id);
  const isIn = status === 'joined';
  const standing = [
    away && t('people.away'),
    returning && t('people.returning'),
    isIn && t(`role.${role}`),
    presents && role === 'host' && t('role.presenter'),
    allowedToSpeak && t('listeners.allowed'),
  ].filter(Boolean);

  return (
    <View testID="participant" className="min-h-11 flex-row items-center gap-1">
      <View className="pr-2">
        <Avatar participantId={id} name={name} size={40} />
        {handRaisedAt && (
          <View accessible role="img" aria-label={t('hand.raised')} className="absolute -top-1 right-0">
            <HandMark size={15} />
          </View>
        )}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {isSelf ? t('people.you', { name }) : name}
        </Text>
        <Text variant="note" color="muted">
          {[...standing, ''].join(' · ')}
          <Text variant="note" color="muted" lang={captionLanguage}>
            {LANGUAGES[captionLanguage].nativeName}
          </Text>
        </Text>
      </View>
      {isIn && (micOn && canMute ? <MuteButton participantId={id} /> : <MicState on={micOn} />)}
      {children}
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
