import type { Participant } from '@mvm/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { InviteOptions } from '@/components/call/invite-options';
import { KeptOutList } from '@/components/call/kept-out-list';
import { MeetingToggles } from '@/components/call/meeting-toggles';
import { Pane } from '@/components/call/pane';
import { ParticipantRow } from '@/components/call/participant-row';
import { PresentPerson } from '@/components/call/present-person';
import { ListenersToggle, RoomButtons } from '@/components/call/room-controls';
import { WaitingActions } from '@/components/call/waiting-actions';
import { SearchField } from '@/components/captions/search-field';
import { BarText, Button, FirstRows, IconButton, Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { useWaitingList } from '@/features/call/hooks/use-waiting-list';
import { matchesName } from '@/features/call/name-search';
import { isLargeCall } from '@/features/call/stage-cast';
import type { Seat } from '@/features/call/state/call-state';
import { inListOrder, namesOf, withStatus } from '@/features/call/state/roster';

interface Props {
  seat: Seat;
  onClose: () => void;
}

export function Participants({ seat: { meeting, self }, onClose }: Props) {
  const { t } = useTranslation(['call', 'app']);
  const [typed, setTyped] = useState<string>();
  const roster = useCall(({ participants }) => participants);
  const { waiting, admitAll } = useWaitingList();
  const present = [self, ...withStatus(roster, 'joined').filter(({ id }) => id !== self.id)];
  const isHost = self.role === 'host';
  const searching = Boolean(typed?.trim());
  const matches = matchesName(typed ?? '');
  const isSought = ({ id }: Participant) => matches(namesOf(roster).get(id) ?? '');
  const [foundWaiting, found] = [waiting.filter(isSought), inListOrder(present.filter(isSought), self.id)];
  const keptOut = isHost ? withStatus(roster, 'removed') : [];
  const foundKeptOut = keptOut.filter(isSought);
  const large = isLargeCall(present.length);
  // What acts on everyone would seem to act on those found.
  const governs = isHost && !searching;

  return (
    <Pane
      title={t('people.title')}
      closeLabel={t('app:common.close')}
      onClose={onClose}
      actions={
        <IconButton
          variant={typed === undefined ? 'plain' : 'solid'}
          icon="search-outline"
          label={t('people.search')}
          onPress={() => setTyped(typed === undefined ? '' : undefined)}
        />
      }
    >
      {typed !== undefined && (
        <View className="flex-row px-3 pt-3">
          <SearchField label={t('people.search')} value={typed} onChange={setTyped} />
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={{ gap: 12, padding: 16 }}>
        {foundWaiting.length > 0 && (
          <Heading text={t('people.waiting', { number: waiting.length })}>
            {governs && waiting.length > 1 && (
              <Button
                compact
                variant="outline"
                label={t('people.admitAll')}
                busy={admitAll.busy}
                onPress={admitAll.run}
              />
            )}
          </Heading>
        )}
        <FirstRows of={foundWaiting}>
          {(person) => (
            <ParticipantRow key={person.id} participant={person}>
              <WaitingActions participantId={person.id} />
            </ParticipantRow>
          )}
        </FirstRows>
        <Heading text={t('people.present', { number: present.length })}>
          {governs && present.length > 1 && <RoomButtons />}
        </Heading>
        <BarText>{governs && large && <ListenersToggle meeting={meeting} />}</BarText>
        <FirstRows of={found}>
          {(person) => (
            <PresentPerson
              key={person.id}
              participant={person}
              meeting={meeting}
              isSelf={person === self}
              forHost={isHost}
              brief={large && found.length > 1}
            />
          )}
        </FirstRows>
        {foundKeptOut.length > 0 && <Heading text={t('people.keptOut', { number: keptOut.length })} />}
        <KeptOutList people={foundKeptOut} />
        {found.length + foundWaiting.length + foundKeptOut.length === 0 && (
          <Text role="status" color="muted" className="py-6 text-center">
            {t('people.noMatch')}
          </Text>
        )}
        {governs && !large && <ListenersToggle meeting={meeting} />}
        {governs && <MeetingToggles meeting={meeting} />}
        {!searching && <InviteOptions meeting={meeting} />}
      </ScrollView>
    </Pane>
  );
}

function Heading({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <BarText>
        <Text variant="label" color="muted" className="grow">
          {text}
        </Text>
        {children}
      </BarText>
    </View>
  );
}
