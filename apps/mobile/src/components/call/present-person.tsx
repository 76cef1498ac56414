import { isPresenter, type Meeting, type Participant } from '@mvm/protocol';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarText, IconButton } from '@/components/ui';
import { useName } from '@/features/call/hooks/use-call';
import { useFewWords } from '@/hooks';
import { FloorActions } from './floor-actions';
import { HostActions } from './host-actions';
import { ParticipantRow } from './participant-row';

interface Props {
  participant: Participant;
  meeting: Meeting;
  isSelf: boolean;
  forHost: boolean;
  /** In a long list, the host's rarer buttons wait behind one. */
  brief: boolean;
}

/** The row of someone who is in the meeting, with what the host can do about them. */
export const PresentPerson = memo(function PresentPerson({ participant, meeting, isSelf, forHost, brief }: Props) {
  const { t } = useTranslation('call');
  const name = useName(participant.id);
  const narrow = useFewWords();
  const [opened, setOpened] = useState(false);
  const presents = isPresenter(meeting, participant);
  const open = opened || !brief;

  return (
    <View>
      <ParticipantRow participant={participant} isSelf={isSelf} canMute={forHost && !isSelf} presents={presents}>
        {forHost && brief && (
          <IconButton
            variant="plain"
            icon={opened ? 'chevron-up' : 'chevron-down'}
            label={t('people.options', { name })}
            disabled={isSelf && presents}
            onPress={() => setOpened(!opened)}
          />
        )}
      </ParticipantRow>
      {forHost && (
        <View className={`flex-row flex-wrap ${narrow ? 'justify-end' : 'pl-11'}`}>
          <BarText>
            <FloorActions participant={participant} meeting={meeting} offersToAll={open} />
            {open && <HostActions participant={participant} presents={presents} />}
          </BarText>
        </View>
      )}
    </View>
  );
});
