import type { Meeting } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pane } from '@/components/call/pane';
import { CaptionLanguagePicker } from '@/components/captions/caption-language-picker';
import { CaptionStatusBanner } from '@/components/captions/caption-status-banner';
import { SaveSheet } from '@/components/captions/save-sheet';
import { SearchField } from '@/components/captions/search-field';
import { Transcript } from '@/components/captions/transcript';
import { BarText, IconButton } from '@/components/ui';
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
  const actions = (
    <>
      <IconButton
        variant="plain"
        icon="search-outline"
        label={t('search.open')}
        onPress={() => setSearch(search ?? '')}
      />
      <IconButton variant="plain" icon="download-outline" label={t('ended.save')} onPress={() => setSaving(true)} />
      <IconButton variant="plain" icon="text-outline" label={t('options.title')} onPress={onOptions} />
    </>
  );
  return (
    <Pane title={t('subtitles.title')} closeLabel={t('subtitles.close')} onClose={onClose} actions={actions}>
      <View className="gap-2 border-b px-3 py-2" style={{ borderColor: colors.border }}>
        {search === undefined ? (
          <BarText>
            <CaptionLanguagePicker hideLabel languages={meeting.languages} />
          </BarText>
        ) : (
          <View className="flex-row items-center gap-2">
            <SearchField value={search} onChange={setSearch} />
            <IconButton variant="plain" icon="close" label={t('search.close')} onPress={() => setSearch(undefined)} />
          </View>
        )}
        <CaptionStatusBanner />
      </View>
      <Transcript search={search ?? ''} onCorrect={onCorrect} />
      <SaveSheet visible={saving} meeting={meeting} onClose={() => setSaving(false)} />
    </Pane>
  );
}
