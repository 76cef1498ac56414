import type { Participant } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { BarText, Button, FirstRows, showToast, useTapGuard } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession, useName } from '@/features/call/hooks/use-call';
import { ParticipantRow } from './participant-row';

function AllowBack({ participantId }: { participantId: string }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const name = useName(participantId);
  const allow = useAction(async () => {
    await call.ask('participant.restore', { participantId });
    showToast(t('people.allowedBack', { name }));
  });
  useTapGuard();
  return (
    <BarText>
      <Button
        compact
        variant="outline"
        label={t('people.allowBack')}
        accessibilityLabel={t('people.allowBackName', { name })}
        busy={allow.busy}
        onPress={allow.run}
      />
    </BarText>
  );
}

/** Those whom the host declined or removed. */
export function KeptOutList({ people }: { people: Participant[] }) {
  return (
    <FirstRows of={people}>
      {(person) => (
        <ParticipantRow key={person.id} participant={person}>
          <AllowBack participantId={person.id} />
        </ParticipantRow>
      )}
    </FirstRows>
  );
}
