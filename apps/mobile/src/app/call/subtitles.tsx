import type { Meeting } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaptionLanguagePicker } from '@/components/captions/caption-language-picker';
import { CaptionStatusBanner } from '@/components/captions/caption-status-banner';
import { SaveSheet } from '@/components/captions/save-sheet';
import { SearchField } from '@/components/captions/search-field';
import { Transcript } from '@/components/captions/transcript';
import { IconButton, Text } from '@/components/ui';
import { useTheme } from '@/hooks';

interface Props {
  meeting: Meeting;
  onOptions: () => void;
  onCorrect: (lineId: string) => void;
  onClose: () => void;
}

export function SubtitlesPane({ meeting, onOptions, onCorrect, onClose }: Props) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  const [search, setSearch] = useState<string>();
  const [saving, setSaving] = useState(false);
  return (
    <View
      className="flex-1 overflow-hidden rounded-[30px] border"
      style={{ borderColor: colors.border, backgroundColor: colors.surface }}
    >
      <View className="gap-2 border-b p-3" style={{ borderColor: colors.border }}>
        {search === undefined ? (
          <View className="flex-row items-center">
            <Text role="heading" variant="subtitle" numberOfLines={1} className="flex-1 pl-1">
              {t('subtitles.title')}
            </Text>
            <IconButton variant="plain" icon="search-outline" label={t('search.open')} onPress={() => setSearch('')} />
            <IconButton
              variant="plain"
              icon="download-outline"
              label={t('ended.save')}
              onPress={() => setSaving(true)}
            />
            <IconButton variant="plain" icon="text-outline" label={t('options.title')} onPress={onOptions} />
            <IconButton icon="close" label={t('subtitles.close')} onPress={onClose} />
          </View>
        ) : (
          <View className="flex-row items-center gap-2">
            <SearchField value={search} onChange={setSearch} />
            <IconButton icon="close" label={t('search.close')} onPress={() => setSearch(undefined)} />
          </View>
        )}
        <CaptionLanguagePicker hideLabel languages={meeting.languages} />
        <CaptionStatusBanner />
      </View>
      <Transcript search={search ?? ''} onCorrect={onCorrect} />
      <SaveSheet visible={saving} meeting={meeting} onClose={() => setSaving(false)} />
    </View>
  );
}
