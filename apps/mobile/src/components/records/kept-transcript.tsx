import type { CaptionLine, Meeting } from '@mvm/protocol';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TranscribingBanner } from '@/components/captions/transcribing-banner';
import { BarText, Button, LanguagePicker, Notice, Sheet } from '@/components/ui';
import type { MemberAccess } from '@/features/meetings/member-access';
import { useKeptViewer } from '@/features/records/use-kept-viewer';
import { KeptLine } from './kept-line';
import { SaveChoices } from './save-choices';

interface Props {
  access: MemberAccess;
  meeting: Pick<Meeting, 'languages'>;
  lines: CaptionLine[];
  transcribing: boolean;
  nameOf: (participantId: string) => string;
}

const keyOf = ({ id }: CaptionLine) => id;

/** A meeting's transcript, to read and save in any of its languages. */
export function KeptTranscript({ access, meeting, lines, transcribing, nameOf }: Props) {
  const { t } = useTranslation(['captions', 'records']);
  const [viewer, setLanguage] = useKeptViewer(meeting);
  const [saving, setSaving] = useState(false);
  const close = () => setSaving(false);

  if (lines.length === 0 && !transcribing)
    return <Notice icon="logo-closed-captioning" title={t('records:record.nothingSaid')} />;
  return (
    <View className="flex-1 gap-2 pb-4 pt-2">
      <BarText>
        <LanguagePicker
          hideLabel
          label={t('save.language')}
          languages={meeting.languages}
          value={viewer.language}
          onPick={setLanguage}
        />
      </BarText>
      {transcribing && <TranscribingBanner />}
      <FlashList
        tabIndex={0}
        data={lines}
        keyExtractor={keyOf}
        renderItem={({ item }) => <KeptLine line={item} speaker={nameOf(item.speakerParticipantId)} viewer={viewer} />}
      />
      <BarText>
        <Button icon="download-outline" label={t('ended.save')} onPress={() => setSaving(true)} />
      </BarText>
      <Sheet visible={saving} title={t('ended.save')} onClose={close}>
        <SaveChoices access={access} language={viewer.language} onSaved={close} />
      </Sheet>
    </View>
  );
}
