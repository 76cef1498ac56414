import { directionOf, type LanguageCode } from '@mvm/protocol';
import { View } from 'react-native';
import { useCaptions } from '@/features/call/hooks/use-call';
import type { CaptionEntry, CaptionState } from '@/features/captions/caption-log';
import { useHasLasted } from '@/features/captions/hooks/use-has-lasted';
import { useSelfId, useViewer } from '@/features/captions/hooks/use-viewer';
import { readingOf } from '@/features/captions/reading';
import { awaitedOf } from '@/features/captions/roll/sentences';
import { rowsOf } from '@/features/captions/roll/words';
import { ORIGINAL_LEADING } from '@/features/captions/strip-layout';
import { leadingOf, leadingOfLanguage } from '@/utils/leading';
import { Glide } from './glide';
import { RowText } from './row-text';

/** Words that are translated sooner than this would only flash. */
const PATIENCE_MS = 500;

/** The newest line, unless that needs no translation while someone is still saying one that does. */
function entryToShow({ live, entries }: CaptionState, language: LanguageCode): CaptionEntry | undefined {
  const all = live.flatMap(({ id }) => entries.get(id) ?? []);
  const newest = all.at(-1);
  if (newest?.line.sourceLanguage !== language) return newest;
  return all.filter(({ line }) => !line.isFinal && line.sourceLanguage !== language).at(-1) ?? newest;
}

interface Props {
  language: LanguageCode;
  fontSize: number;
  width: number;
  /** It takes as many whole rows as fit. */
  height: number;
  /** Otherwise only while there is no translation. */
  always: boolean;
}

/** The end of the newest line as it was said. It has rows of its own, so that it never pushes a translation away. */
export function OriginalRows({ language, fontSize: wanted, width, height, always }: Props) {
  const entry = useCaptions((state) => entryToShow(state, language));
  const { convert } = useViewer();
  // Speakers always see their own words, so that they can tell when they were misheard.
  const isWanted = useSelfId() === entry?.line.speakerParticipantId || always;
  const reading = entry && readingOf(entry, { language, convert });
  const awaited = reading && awaitedOf(reading);
  const isLate = useHasLasted(awaited && entry.line.id, PATIENCE_MS);
  const passage = isWanted ? (reading?.original ?? awaited) : isLate ? awaited : undefined;

  const text = passage?.text ?? '';
  const leading = Math.max(ORIGINAL_LEADING, leadingOfLanguage(passage?.language), leadingOf(text));
  const lineHeight = Math.min(height, Math.round(wanted * leading));
  const fontSize = Math.min(wanted, height / leading);
  const rows = Math.floor(height / lineHeight);
  const all = rowsOf(text, width / fontSize);
  const direction = directionOf(text, passage?.language);
  return (
    <View className="overflow-hidden" style={{ width, height: rows * lineHeight }}>
      {passage && (
        <Glide key={entry?.line.id} offset={Math.max(0, all.length - rows) * lineHeight}>
          <View testID="caption-original" className="absolute inset-x-0">
            {all.map((row, index) => (
              <RowText
                key={index}
                variant="original"
                color="muted"
                lang={passage.language}
                dir={direction}
                style={{ fontSize, lineHeight }}
              >
                {row}
              </RowText>
            ))}
          </View>
        </Glide>
      )}
    </View>
  );
}
