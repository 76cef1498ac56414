import { useTranslation } from 'react-i18next';
import { BarText, Button, IconButton, useTapGuard } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession, useName } from '@/features/call/hooks/use-call';

export function WaitingActions({ participantId }: { participantId: string }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const name = useName(participantId);
  const admit = useAction(() => call.ask('participant.admit', { participantId }));
  const decline = useAction(() => call.ask('participant.remove', { participantId }));
  // The next person's buttons take these ones' place.
  useTapGuard();
  return (
    <>
      <IconButton icon="close" label={t('people.declineName', { name })} onPress={decline.run} />
      <BarText>
        <Button
          compact
          label={t('people.admit')}
          accessibilityLabel={t('people.admitName', { name })}
          busy={admit.busy}
          onPress={admit.run}
        />
      </BarText>
    </>
  );
}
