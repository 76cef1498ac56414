import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Toggle } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useRaisedHands } from '@/features/call/hooks/use-raised-hands';

/** What the host can do to everyone at once. */
export function RoomButtons() {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const hands = useRaisedHands();
  const muteAll = useAction(() => call.ask('participant.mute', {}));
  const lowerAll = useAction(() => call.ask('hand.lower', {}));
  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      <Button compact variant="outline" label={t('people.muteAll')} busy={muteAll.busy} onPress={muteAll.run} />
      {hands > 1 && (
        <Button compact variant="outline" label={t('hand.lowerAll')} busy={lowerAll.busy} onPress={lowerAll.run} />
      )}
    </View>
  );
}

export function ListenersToggle({ meeting: { listenersMuted } }: { meeting: Meeting }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const flip = useAction(() => call.ask('listeners.mute', { muted: !listenersMuted }));
  return (
    <Toggle
      label={t('listeners.keepMuted')}
      hint={t(listenersMuted ? 'listeners.keepMutedOn' : 'listeners.keepMutedOff')}
      value={listenersMuted === true}
      onChange={flip.run}
    />
  );
}
