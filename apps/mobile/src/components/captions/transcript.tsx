import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Text } from '@/components/ui';
import { useFollowLive } from '@/features/captions/hooks/use-follow-live';
import { useSearch } from '@/features/captions/hooks/use-search';
import { TranscriptLine } from './transcript-line';

const keyOf = (id: string) => id;

interface ListProps {
  ids: readonly string[];
  query: string;
  onCorrect: (lineId: string) => void;
}

function Lines({ ids, query, onCorrect }: ListProps) {
  const { t } = useTranslation('captions');
  const { following, backToLive, listProps } = useFollowLive<string>();
  const renderLine = useCallback(
    ({ item }: { item: string }) => <TranscriptLine id={item} query={query} onCorrect={onCorrect} />,
    [query, onCorrect],
  );
  return (
    <View testID="transcript" className="flex-1">
      <FlashList
        {...listProps}
        tabIndex={0}
        data={ids}
        renderItem={renderLine}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {!following && !query && (
        <View className="absolute bottom-3 self-center">
          <Button compact icon="arrow-down" label={t('subtitles.backToLive')} onPress={backToLive} />
        </View>
      )}
    </View>
  );
}

export function Transcript({ search, onCorrect }: { search: string } & Pick<ListProps, 'onCorrect'>) {
  const { t } = useTranslation('captions');
  const { ids, query } = useSearch(search);
  if (ids.length === 0) {
    return query ? (
      <Notice icon="search-outline" title={t('search.none')} message={t('search.noneHint')} />
    ) : (
      <Notice icon="language-outline" title={t('subtitles.empty')} message={t('subtitles.emptyHint')} />
    );
  }
  return (
    <>
      {query !== '' && (
        <Text role="status" variant="note" color="muted" className="px-4 pb-1 pt-2">
          {t('search.found', { number: ids.length })}
        </Text>
      )}
      {/* Other results are another list, which opens at its newest line. */}
      <Lines key={query} ids={ids} query={query} onCorrect={onCorrect} />
    </>
  );
}
