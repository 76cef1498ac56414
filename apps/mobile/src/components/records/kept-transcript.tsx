import type { CaptionLine, Meeting } from '@mvm/protocol';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TranscribingBanner } from '@/components/captions/transcribing-banner';
import { BarText, Button, LanguagePicker, Notice } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useKeptViewer } from '@/features/records/use-kept-viewer';
import { useTranscriptFile } from '@/features/records/use-transcript-file';
import { KeptLine } from './kept-line';

interface Props {
  meeting: Meeting;
  lines: CaptionLine[];
  transcribing: boolean;
  nameOf: (participantId: string) => string;
}

const keyOf = ({ id }: CaptionLine) => id;

/** An ended meeting's transcript, to read and save in any of its languages. */
export function KeptTranscript({ meeting, lines, transcribing, nameOf }: Props) {
  const { t } = useTranslation(['captions', 'app']);
  const [viewer, setLanguage] = useKeptViewer(meeting);
  const saveAs = useTranscriptFile(meeting);
  const save = useAction(() => saveAs('txt', { lines, transcribing, language: viewer.language, nameOf }));

  if (lines.length === 0 && !transcribing)
    return <Notice icon="logo-closed-captioning" title={t('app:records.nothingSaid')} />;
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
        <Button icon="download-outline" label={t('ended.save')} busy={save.busy} onPress={save.run} />
      </BarText>
    </View>
  );
}
