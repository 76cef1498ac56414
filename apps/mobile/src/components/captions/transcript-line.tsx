import { clockTime } from '@mvm/protocol/transcript';
import { setStringAsync } from 'expo-clipboard';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, showToast, Text, Touchable, type IconName } from '@/components/ui';
import { isCorrectable, useReading } from '@/features/captions/hooks/use-reading';
import { useSelfId } from '@/features/captions/hooks/use-viewer';
import type { Passage } from '@/features/captions/reading';
import { splitAtMatches } from '@/features/captions/search';
import { STATUS_COLORS } from '@/config/theme';
import { GapLine } from './gap-line';
import { LineHeading, WithdrawnNote } from './line-heading';

const MATCH = { color: STATUS_COLORS.muted.text, backgroundColor: STATUS_COLORS.muted.fill };

function Words({ passage, query, variant }: { passage: Passage; query: string; variant: 'caption' | 'original' }) {
  return (
    <Text selectable variant={variant} color={variant === 'caption' ? 'text' : 'muted'} lang={passage.language}>
      {splitAtMatches(passage.text, query).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} testID="match" selectable variant={variant} lang={passage.language} style={MATCH}>
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}

/** Quieter than an icon button, since every line has one. */
function LineButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} className="items-center justify-center">
      <Icon name={icon} size={16} color="muted" />
    </Touchable>
  );
}

interface Props {
  id: string;
  /** What to highlight, folded. */
  query: string;
  onCorrect: (lineId: string) => void;
}

export const TranscriptLine = memo(function TranscriptLine({ id, query, onCorrect }: Props) {
  const { t } = useTranslation('captions');
  const reading = useReading(id);
  const selfId = useSelfId();
  if (!reading) return null;
  const { line, main, original, speaker } = reading;
  if (line.gap) {
    return (
      <View className="px-4 py-3">
        <GapLine gap={line.gap} speaker={speaker} time={clockTime(line.offsetMs)} />
      </View>
    );
  }
  const copy = async () => {
    const copied = await setStringAsync(original ? `${original.text}\n${main.text}` : main.text).catch(() => false);
    showToast(t(copied ? 'line.copied' : 'line.notCopied'));
  };

  return (
    <View testID="transcript-line" className="gap-0.5 px-4 py-3">
      <View className="z-10 flex-row items-center justify-between">
        <LineHeading reading={reading} time={clockTime(line.offsetMs)} />
        {line.isFinal && !line.withdrawn && (
          // The margins give back the height that the touch targets need.
          <View className="-my-3 -mr-3 flex-row">
            {isCorrectable(line, selfId) && (
              <LineButton icon="create-outline" label={t('correct.title')} onPress={() => onCorrect(id)} />
            )}
            <LineButton icon="copy-outline" label={t('line.copy')} onPress={() => void copy()} />
          </View>
        )}
      </View>
      {line.withdrawn ? <WithdrawnNote /> : <Words passage={main} query={query} variant="caption" />}
      {original && <Words passage={original} query={query} variant="original" />}
    </View>
  );
});
