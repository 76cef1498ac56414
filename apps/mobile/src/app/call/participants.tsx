import type { Participant } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AutoAdmitToggle } from '@/components/call/auto-admit-toggle';
import { HostActions } from '@/components/call/host-actions';
import { InviteOptions } from '@/components/call/invite-options';
import { ParticipantRow } from '@/components/call/participant-row';
import { Button, Sheet, Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { useWaitingList } from '@/features/call/hooks/use-waiting-list';
import type { Seat } from '@/features/call/state/call-state';
import { withStatus } from '@/features/call/state/roster';

interface Props {
  visible: boolean;
  seat: Seat;
  onClose: () => void;
}

export function ParticipantsSheet({ visible, seat: { meeting, self }, onClose }: Props) {
  const { t } = useTranslation('call');
  const roster = useCall(({ participants }) => participants);
  const { waiting, admitAll } = useWaitingList();
  const others = withStatus(roster, 'joined').filter(({ id }) => id !== self.id);
  const row = (participant: Participant) => (
    <ParticipantRow key={participant.id} participant={participant}>
      {self.role === 'host' && <HostActions participant={participant} />}
    </ParticipantRow>
  );

  return (
    <Sheet visible={visible} title={t('people.title')} onClose={onClose}>
      {waiting.length > 0 && (
        <>
          <View className="flex-row items-center gap-3">
            <Text variant="label" color="muted" className="flex-1">
              {t('people.waiting', { number: waiting.length })}
            </Text>
            {waiting.length > 1 && (
              <Button
                compact
                variant="outline"
                label={t('people.admitAll')}
                busy={admitAll.busy}
                onPress={admitAll.run}
              />
            )}
          </View>
          {waiting.map(row)}
        </>
      )}
      <Text variant="label" color="muted">
        {t('people.present', { number: others.length + 1 })}
      </Text>
      <ParticipantRow participant={self} isSelf />
      {others.map(row)}
      {self.role === 'host' && <AutoAdmitToggle meeting={meeting} />}
      <InviteOptions meeting={meeting} />
    </Sheet>
  );
}
