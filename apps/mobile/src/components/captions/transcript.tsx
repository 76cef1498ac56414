import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useCaptions } from '@/features/call/hooks/use-call';
import { useFollowLive } from '@/features/captions/hooks/use-follow-live';
import { TranscriptLine } from './transcript-line';

const renderLine = ({ item }: { item: string }) => <TranscriptLine id={item} />;
const keyOf = (id: string) => id;

export function Transcript() {
  const { t } = useTranslation('captions');
  const order = useCaptions((captions) => captions.order);
  const { following, backToLive, listProps } = useFollowLive<string>();
  if (order.length === 0) {
    return <Notice icon="language-outline" title={t('subtitles.empty')} message={t('subtitles.emptyHint')} />;
  }

  return (
    <View testID="transcript" className="flex-1">
      <FlashList {...listProps} tabIndex={0} data={order} renderItem={renderLine} keyExtractor={keyOf} />
      {!following && (
        <View className="absolute bottom-3 self-center">
          <Button compact icon="arrow-down" label={t('subtitles.backToLive')} onPress={backToLive} />
        </View>
      )}
    </View>
  );
}
