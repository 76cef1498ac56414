import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Text } from '@/components/ui';
import { useFollowLive } from '@/features/captions/hooks/use-follow-live';
import { useSearch } from '@/features/captions/hooks/use-search';
import { TranscriptLine, type LineActions } from './transcript-line';

const keyOf = (id: string) => id;

interface ListProps extends LineActions {
  ids: readonly string[];
  query: string;
  /** The line to open at and point out. Without one, the list follows the newest. */
  chosen?: string;
  onMissed?: () => void;
}

function Lines({ ids, query, chosen, onMissed, onCorrect, onChoose }: ListProps) {
  const { t } = useTranslation('captions');
  const [chosenIndex] = useState(() => ids.indexOf(chosen ?? ''));
  const { following, backToLive, listProps } = useFollowLive<string>(chosenIndex < 0 ? undefined : chosenIndex);
  const renderLine = useCallback(
    ({ item }: { item: string }) => (
      <TranscriptLine id={item} query={query} isChosen={item === chosen} onCorrect={onCorrect} onChoose={onChoose} />
    ),
    [query, chosen, onCorrect, onChoose],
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
      {onMissed && following && !query && (
        <View className="absolute top-11 self-center">
          <Button compact icon="play-back-outline" label={t('missed.read')} onPress={onMissed} />
        </View>
      )}
    </View>
  );
}

interface Props extends Pick<ListProps, 'onCorrect' | 'onMissed'> {
  search: string;
  openAt?: string;
  /** A result was chosen, so the search is over. */
  onFound: () => void;
}

export function Transcript({ search, openAt, onFound, ...actions }: Props) {
  const { t } = useTranslation('captions');
  const { ids, query } = useSearch(search);
  const [chosen, setChosen] = useState(openAt);
  const choose = (lineId: string) => {
    setChosen(lineId);
    onFound();
  };
  if (ids.length === 0) {
    return query ? (
      <Notice icon="search-outline" title={t('search.none')} message={t('search.noneHint')} />
    ) : (
      <Notice icon="logo-closed-captioning" title={t('subtitles.empty')} message={t('subtitles.emptyHint')} />
    );
  }
  // Other results are another list, which opens at its newest line.
  return query === '' ? (
    <Lines ids={ids} query="" chosen={chosen} {...actions} />
  ) : (
    <>
      <Text role="status" variant="note" color="muted" className="px-4 pb-1 pt-2">
        {t('search.found', { number: ids.length })}
      </Text>
      <Lines key={query} ids={ids} query={query} onChoose={choose} {...actions} />
    </>
  );
}
