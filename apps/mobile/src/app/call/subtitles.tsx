import type { Meeting } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pane } from '@/components/call/pane';
import { CaptionLanguagePicker } from '@/components/captions/caption-language-picker';
import { CaptionStatus } from '@/components/captions/caption-status';
import { SaveSheet } from '@/components/captions/save-sheet';
import { SearchField } from '@/components/captions/search-field';
import { Transcript } from '@/components/captions/transcript';
import { BarText, IconButton } from '@/components/ui';
import { useTheme, useWindowShape } from '@/hooks';

interface Props {
  meeting: Meeting;
  /** The line to show, in place of the newest. */
  openAt?: string;
  onMissed?: () => void;
  onOptions: () => void;
  onCorrect: (lineId: string) => void;
  onClose: () => void;
}

export function SubtitlesPane({ meeting, openAt, onMissed, onOptions, onCorrect, onClose }: Props) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  const [search, setSearch] = useState<string>();
  const [saving, setSaving] = useState(false);
  // A wide window has room for it in the heading, and a phone on its side no height for a second bar.
  const inHeading = useWindowShape() !== 'upright';
  const picker = (
    <BarText>
      <CaptionLanguagePicker hideLabel languages={meeting.languages} />
    </BarText>
  );
  const actions = (
    <>
      {inHeading && <View className="pr-2">{picker}</View>}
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
      {(!inHeading || search !== undefined) && (
        <View className="border-b px-3 py-2" style={{ borderColor: colors.border }}>
          {search === undefined ? (
            picker
          ) : (
            <View className="flex-row items-center gap-2">
              <SearchField label={t('search.open')} hint={t('search.hint')} value={search} onChange={setSearch} />
              <IconButton variant="plain" icon="close" label={t('search.close')} onPress={() => setSearch(undefined)} />
            </View>
          )}
        </View>
      )}
      <View className="flex-1">
        <Transcript
          key={openAt}
          search={search ?? ''}
          openAt={openAt}
          onMissed={onMissed}
          onFound={() => setSearch(undefined)}
          onCorrect={onCorrect}
        />
        <View className="pointer-events-none absolute inset-x-3 top-1.5 items-center">
          <CaptionStatus floats />
        </View>
      </View>
      <SaveSheet visible={saving} onClose={() => setSaving(false)} />
    </Pane>
  );
}
