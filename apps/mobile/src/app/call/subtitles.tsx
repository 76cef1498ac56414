import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaptionLanguagePicker } from '@/components/captions/caption-language-picker';
import { CaptionStatusBanner } from '@/components/captions/caption-status-banner';
import { Transcript } from '@/components/captions/transcript';
import { IconButton, Text } from '@/components/ui';
import { useSaveTranscript } from '@/features/captions/hooks/use-save-transcript';
import { useTheme } from '@/hooks';

export function SubtitlesPane({ meeting, onClose }: { meeting: Meeting; onClose: () => void }) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  const save = useSaveTranscript(meeting);
  return (
    <View
      className="flex-1 overflow-hidden rounded-[30px] border"
      style={{ borderColor: colors.border, backgroundColor: colors.surface }}
    >
      <View className="gap-2 border-b p-3" style={{ borderColor: colors.border }}>
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="subtitle" className="flex-1 pl-1">
            {t('subtitles.title')}
          </Text>
          <IconButton icon="download-outline" label={t('ended.save')} onPress={save.run} />
          <IconButton icon="close" label={t('subtitles.close')} onPress={onClose} />
        </View>
        <CaptionLanguagePicker hideLabel languages={meeting.languages} />
        <CaptionStatusBanner />
      </View>
      <Transcript />
    </View>
  );
}
