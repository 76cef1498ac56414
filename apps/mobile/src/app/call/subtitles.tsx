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
import { useCaptionTrouble } from '@/features/captions/hooks/use-caption-trouble';
import { useTheme, useWindowShape } from '@/hooks';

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
  const trouble = useCaptionTrouble();
  // A phone on its side has width to spare in the heading, and no height for a second bar.
  const low = useWindowShape() === 'low';
  const picker = (
    <BarText>
      <CaptionLanguagePicker hideLabel languages={meeting.languages} />
    </BarText>
  );
  const actions = (
    <>
      {low && <View className="pr-2">{picker}</View>}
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
      {(!low || search !== undefined || trouble) && (
        <View className="gap-2 border-b px-3 py-2" style={{ borderColor: colors.border }}>
          {search === undefined ? (
            !low && picker
          ) : (
            <View className="flex-row items-center gap-2">
              <SearchField value={search} onChange={setSearch} />
              <IconButton variant="plain" icon="close" label={t('search.close')} onPress={() => setSearch(undefined)} />
            </View>
          )}
          <CaptionStatusBanner />
        </View>
      )}
      <Transcript search={search ?? ''} onCorrect={onCorrect} />
      <SaveSheet visible={saving} meeting={meeting} onClose={() => setSaving(false)} />
    </Pane>
  );
}
