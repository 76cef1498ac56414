import { mayUnmute, type Meeting, type Participant } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession, useName } from '@/features/call/hooks/use-call';

interface Props {
  participant: Participant;
  meeting: Meeting;
  /** Offers "Let speak" even for someone who hasn't asked. */
  offersToAll: boolean;
}

/** What the host can do about someone's wish, or leave, to speak. */
export function FloorActions({ participant, meeting, offersToAll }: Props) {
  const { id: participantId, handRaisedAt, allowedToSpeak } = participant;
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const name = useName(participantId);
  const lower = useAction(() => call.ask('hand.lower', { participantId }));
  const allow = useAction(() => call.ask('listeners.allow', { participantId, allowed: !allowedToSpeak }));
  const offered = allowedToSpeak ?? (!mayUnmute(meeting, participant) && (offersToAll || handRaisedAt !== undefined));
  const button = (label: string, { run, busy }: typeof lower) => (
    <Button
      compact
      variant="plain"
      className="!px-2"
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      busy={busy}
      onPress={run}
    />
  );
  return (
    <>
      {offered && button(t(allowedToSpeak ? 'listeners.disallow' : 'listeners.allow'), allow)}
      {handRaisedAt && button(t('hand.lower'), lower)}
    </>
  );
}
