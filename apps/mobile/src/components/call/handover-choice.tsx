import type { Participant } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { inListOrder, namesOf } from '@/features/call/state/roster';

/** What fits a dialog on a phone. Participants has everyone, with search. */
const OFFERED = 6;

interface Props {
  guests: Participant[];
  chosenId: string | undefined;
  onChoose: (participantId: string | undefined) => void;
}

/** Who presents once the host has left. */
export function HandoverChoice({ guests, chosenId, onChoose }: Props) {
  const { t } = useTranslation('call');
  const names = useCall(({ participants }) => namesOf(participants));
  // Ordered once, so that nobody's unmuting moves a name under the host's finger.
  const [offered] = useState(() => inListOrder(guests).slice(0, OFFERED));
  const stillHere = offered.filter(({ id }) => guests.some((guest) => guest.id === id));
  return (
    <View className="gap-2">
      <Text variant="label">{t('leave.handOver')}</Text>
      <View role="radiogroup" aria-label={t('leave.handOver')} className="flex-row flex-wrap gap-2">
        {stillHere.map(({ id, displayName }) => (
          <Choice key={id} label={names.get(id) ?? displayName} chosen={id === chosenId} onPress={() => onChoose(id)} />
        ))}
        <Choice label={t('leave.nobody')} chosen={!chosenId} onPress={() => onChoose(undefined)} />
      </View>
      {guests.length > stillHere.length && (
        <Text variant="note" color="muted">
          {t('leave.othersHint', { action: t('people.makePresenter') })}
        </Text>
      )}
    </View>
  );
}
