import { directionOf, marked } from '@mvm/protocol';
import { clockTime } from '@mvm/protocol/transcript';
import { setStringAsync } from 'expo-clipboard';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, showToast, Text, Touchable, type IconName } from '@/components/ui';
import { STATUS_COLORS } from '@/config/theme';
import { useCaptions } from '@/features/call/hooks/use-call';
import { usePersonColor } from '@/features/captions/hooks/use-person-color';
import { isCorrectable, useReading, type NamedReading } from '@/features/captions/hooks/use-reading';
import { useSelfId } from '@/features/captions/hooks/use-viewer';
import { useCaptionPreferences } from '@/features/captions/preferences';
import type { Passage } from '@/features/captions/reading';
import { splitAtMatches } from '@/features/captions/search';
import { captionType, TEXT_SIZES } from '@/features/captions/strip-layout';
import { useTheme, useWindowShape } from '@/hooks';
import { withRoomFor } from '@/utils/leading';
import { GapLine } from './gap-line';
import { LineHeading, WithdrawnNote } from './line-heading';

const MATCH = { color: STATUS_COLORS.muted.text, backgroundColor: STATUS_COLORS.muted.fill };
/** A tablet or a desktop is read from further away. */
const ROOMY_SCALE = 1.6;

function Words({ passage, query, part }: { passage: Passage; query: string; part: 'main' | 'original' }) {
  const multiple = TEXT_SIZES[useCaptionPreferences(({ textSize }) => textSize)];
  const type = withRoomFor(
    passage.text,
    captionType(part, multiple * (useWindowShape() === 'roomy' ? ROOMY_SCALE : 1)),
  );
  const common = {
    selectable: true,
    variant: part === 'main' ? 'caption' : 'original',
    lang: passage.language,
  } as const;
  const direction = directionOf(passage.text, passage.language);
  return (
    <Text {...common} dir={direction} color={part === 'main' ? 'text' : 'muted'} style={type}>
      {splitAtMatches(marked(passage.text, direction), query).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} testID="match" {...common} dir="inherit" style={[type, MATCH]}>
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

function MissedMark() {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2 pb-2">
      <Text variant="label" color="primary" className="shrink">
        {t('missed.mark')}
      </Text>
      <View className="h-px grow" style={{ backgroundColor: colors.primary }} />
    </View>
  );
}

export interface LineActions {
  onCorrect: (lineId: string) => void;
  /** For a search result, which opens among the lines around it. */
  onChoose?: (lineId: string) => void;
}

function SpokenLine({ reading, query, onCorrect, onChoose }: LineActions & { reading: NamedReading; query: string }) {
  const { t } = useTranslation('captions');
  const selfId = useSelfId();
  const { line, main, original, mark } = reading;
  const color = usePersonColor(line.speakerParticipantId);
  const copy = async () => {
    const copied = await setStringAsync(original ? `${original.text}\n${main.text}` : main.text).catch(() => false);
    showToast(t(copied ? 'line.copied' : 'line.notCopied'));
  };
  return (
    <View testID="transcript-line" className="gap-0.5">
      <View className="z-10 flex-row items-center justify-between">
        <LineHeading reading={reading} time={clockTime(line.offsetMs)} color={color} />
        {line.isFinal && !line.withdrawn && (
          // The margins give back the height that the touch targets need.
          <View className="-my-3 -mr-3 flex-row">
            {isCorrectable(line, selfId) && (
              <LineButton icon="create-outline" label={t('correct.title')} onPress={() => onCorrect(line.id)} />
            )}
            <LineButton icon="copy-outline" label={t('line.copy')} onPress={() => void copy()} />
            {onChoose && (
              <LineButton icon="chevron-forward" label={t('search.show')} onPress={() => onChoose(line.id)} />
            )}
          </View>
        )}
      </View>
      {/* Large type is only ever the reader's language. */}
      {line.withdrawn ? (
        <WithdrawnNote />
      ) : (
        <Words passage={main} query={query} part={mark && !original ? 'original' : 'main'} />
      )}
      {original && <Words passage={original} query={query} part="original" />}
    </View>
  );
}

interface Props extends LineActions {
  id: string;
  /** What to highlight, folded. */
  query: string;
  isChosen: boolean;
}

export const TranscriptLine = memo(function TranscriptLine({ id, isChosen, ...rest }: Props) {
  const { colors } = useTheme();
  const reading = useReading(id);
  const isFirstMissed = useCaptions(({ firstMissedId }) => firstMissedId === id);
  if (!reading) return null;
  const { line, speaker } = reading;
  const { onChoose } = rest;
  const content = (
    <View className="w-full max-w-[1100px] self-center px-4 py-3">
      {isFirstMissed && !onChoose && <MissedMark />}
      {line.gap ? (
        <GapLine gap={line.gap} speaker={speaker} time={clockTime(line.offsetMs)} />
      ) : (
        <SpokenLine reading={reading} {...rest} />
      )}
    </View>
  );
  // A keyboard and a screen reader have the line's own button.
  return onChoose ? (
    <Pressable accessible={false} tabIndex={-1} className="active:opacity-70" onPress={() => onChoose(id)}>
      {content}
    </Pressable>
  ) : (
    <View testID={isChosen ? 'chosen-line' : undefined} style={isChosen && { backgroundColor: colors.primaryTint }}>
      {content}
    </View>
  );
});
