import { isPresenter, type Participant } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HostActions } from '@/components/call/host-actions';
import { InviteOptions } from '@/components/call/invite-options';
import { MeetingToggles } from '@/components/call/meeting-toggles';
import { Pane } from '@/components/call/pane';
import { ParticipantRow } from '@/components/call/participant-row';
import { WaitingActions } from '@/components/call/waiting-actions';
import { Button, FirstRows, Sheet, Text } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import { useWaitingList } from '@/features/call/hooks/use-waiting-list';
import type { Seat } from '@/features/call/state/call-state';
import { withStatus } from '@/features/call/state/roster';

interface Props {
  seat: Seat;
  onClose: () => void;
}

export function Participants({ seat, onClose }: Props) {
  const { t } = useTranslation(['call', 'app']);
  return (
    <Pane title={t('people.title')} closeLabel={t('app:common.close')} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 p-4">
        <People seat={seat} />
      </ScrollView>
    </Pane>
  );
}

export function ParticipantsSheet({ visible, seat, onClose }: Props & { visible: boolean }) {
  const { t } = useTranslation('call');
  return (
    <Sheet visible={visible} title={t('people.title')} onClose={onClose}>
      <People seat={seat} />
    </Sheet>
  );
}

function People({ seat: { meeting, self } }: { seat: Seat }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const muteAll = useAction(() => call.ask('participant.mute', {}));
  const isHost = self.role === 'host';
  const roster = useCall(({ participants }) => participants);
  const { waiting, admitAll } = useWaitingList();
  const others = withStatus(roster, 'joined').filter(({ id }) => id !== self.id);
  const row = (person: Participant) => (
    <View key={person.id}>
      <ParticipantRow
        participant={person}
        isSelf={person === self}
        canMute={isHost && person !== self}
        presents={isPresenter(meeting, person)}
      />
      {isHost && <HostActions participant={person} presents={isPresenter(meeting, person)} />}
    </View>
  );

  return (
    <>
      {waiting.length > 0 && (
        <>
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Text variant="label" color="muted" className="grow">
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
          <FirstRows of={waiting}>
            {(person) => (
              <ParticipantRow key={person.id} participant={person}>
                <WaitingActions participantId={person.id} />
              </ParticipantRow>
            )}
          </FirstRows>
        </>
      )}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text variant="label" color="muted" className="grow">
          {t('people.present', { number: others.length + 1 })}
        </Text>
        {isHost && others.length > 0 && (
          <Button compact variant="outline" label={t('people.muteAll')} busy={muteAll.busy} onPress={muteAll.run} />
        )}
      </View>
      <FirstRows of={[self, ...others]}>{row}</FirstRows>
      {isHost && <MeetingToggles meeting={meeting} />}
      <InviteOptions meeting={meeting} />
    </>
  );
}
