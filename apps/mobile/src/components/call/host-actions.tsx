import type { Participant } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, IconButton } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession, useName } from '@/features/call/hooks/use-call';

/** What the host can do about one person: admit or decline while they wait, and remove once they are in. */
export function HostActions({ participant: { id, status } }: { participant: Participant }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const name = useName(id);
  const [confirming, setConfirming] = useState(false);
  const admit = useAction(() => call.admit(id));
  const remove = useAction(() => call.remove(id));

  if (status === 'waiting') {
    return (
      <>
        <IconButton icon="close" label={t('people.declineName', { name })} onPress={remove.run} />
        <Button
          compact
          label={t('people.admit')}
          accessibilityLabel={t('people.admitName', { name })}
          busy={admit.busy}
          onPress={admit.run}
        />
      </>
    );
  }
  return (
    <>
      <Button
        compact
        variant="plain"
        label={t('people.remove')}
        accessibilityLabel={t('people.removeName', { name })}
        onPress={() => setConfirming(true)}
      />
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
