import type { Participant } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession, useName } from '@/features/call/hooks/use-call';

/** What the host can do about someone who is in the meeting, or about themselves. */
export function HostActions({ participant, presents }: { participant: Participant; presents: boolean }) {
  const { id: participantId, role } = participant;
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const name = useName(participantId);
  const [confirming, setConfirming] = useState(false);
  const present = useAction(() => call.ask('presenter.set', { participantId }));
  const remove = useAction(() => call.ask('participant.remove', { participantId }));
  const isGuest = role !== 'host';
  const plain = { compact: true, variant: 'plain', className: '!px-2' } as const;

  return (
    <>
      {!presents && (
        <Button
          {...plain}
          label={t(isGuest ? 'people.makePresenter' : 'people.takeBack')}
          accessibilityLabel={isGuest ? t('people.makePresenterName', { name }) : undefined}
          busy={present.busy}
          onPress={present.run}
        />
      )}
      {isGuest && (
        <Button
          {...plain}
          label={t('people.remove')}
          accessibilityLabel={t('people.removeName', { name })}
          onPress={() => setConfirming(true)}
        />
      )}
      <Dialog
        visible={confirming}
        icon="person-remove-outline"
        title={t('people.removeTitle', { name })}
        message={t('people.removeWhy')}
        onClose={() => setConfirming(false)}
        actions={
          <>
            <Button compact variant="outline" label={t('action.cancel')} onPress={() => setConfirming(false)} />
            <Button compact variant="destructive" label={t('people.remove')} busy={remove.busy} onPress={remove.run} />
          </>
        }
      />
    </>
  );
}
