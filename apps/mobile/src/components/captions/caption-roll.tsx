import { directionOfLanguage, type Direction, type LanguageCode } from '@mvm/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useName } from '@/features/call/hooks/use-call';
import { usePersonColor } from '@/features/captions/hooks/use-person-color';
import { useRoll } from '@/features/captions/hooks/use-roll';
import { endOf, type Block } from '@/features/captions/roll/blocks';
import { runsOf } from '@/features/captions/roll/runs';
import { marginOf, rowHeightOf } from '@/features/captions/strip-layout';
import { Glide } from './glide';
import { RollRow } from './roll-row';

/** Of the margin. */
const BAR_SHARE = 0.3;

interface Setting {
  fontSize: number;
  lineHeight: number;
  direction: Direction;
}

function Paragraph({ block: { top, speakerId, rows }, ...setting }: Setting & { block: Block }) {
  const color = usePersonColor(speakerId);
  const { fontSize, lineHeight, direction } = setting;
  const side = direction === 'rtl' ? { right: 0 } : { left: 0 };
  const bar = { ...side, width: Math.round(marginOf(fontSize) * BAR_SHARE), backgroundColor: color };
  const filled = rows.filter((row) => row.length > 0);
  if (filled.length === 0) return null;
  return (
    <View
      testID="caption-paragraph"
      className="absolute inset-x-0"
      style={{ top: top * lineHeight, height: filled.length * lineHeight }}
    >
      <View className="absolute inset-y-1 rounded-full" style={bar} />
      {filled.map((row, index) => (
        <RollRow key={index} index={index} runs={runsOf(row)} {...setting} speakerColor={color} />
      ))}
    </View>
  );
}

function SpeakerAbove({ speakerId, height, direction }: { speakerId: string; height: number; direction: Direction }) {
  const type = { color: usePersonColor(speakerId), fontSize: Math.round(height * 0.54), lineHeight: height * 0.8 };
  return (
    <Text
      testID="speaker-above"
      variant="label"
      allowFontScaling={false}
      numberOfLines={1}
      style={[type, { textAlign: direction === 'rtl' ? 'right' : 'left' }]}
    >
      {useName(speakerId)}
    </Text>
  );
}

interface Props {
  language: LanguageCode;
  fontSize: number;
  rowWidth: number;
  rows: number;
  /** The height above the rows, where a name stays once its row has scrolled away. */
  head: number;
  /** Stands at the head's other end. */
  status?: ReactNode;
}

/** Each speaker's words as a paragraph, of which only whole rows are in view. */
export function CaptionRoll({ language, fontSize, rowWidth, rows, head, status }: Props) {
  const rowEms = (rowWidth - marginOf(fontSize)) / fontSize;
  const { blocks, top, bottom } = useRoll(language, rowEms, rows);
  const rowHeight = rowHeightOf(fontSize, language);
  const direction = directionOfLanguage(language);
  const isMirrored = direction === 'rtl';
  const first = blocks.find((block) => endOf(block) > top);
  const firstWord = first?.rows[top - first.top]?.[0];
  const unnamedId = firstWord && firstWord.kind !== 'name' ? first.speakerId : '';
  return (
    <View style={{ width: rowWidth }}>
      <View
        className={`items-end gap-2 ${isMirrored ? 'flex-row-reverse' : 'flex-row'}`}
        style={{ height: head, [isMirrored ? 'paddingRight' : 'paddingLeft']: marginOf(fontSize) }}
      >
        <View className="min-w-12 flex-1">
          {unnamedId !== '' && <SpeakerAbove speakerId={unnamedId} height={head} direction={direction} />}
        </View>
        {status}
      </View>
      {/* The margin is for a font that is still loading, whose stand-in may be wider. */}
      <View
        testID="caption-rows"
        className={`justify-end overflow-hidden ${isMirrored ? '-ml-3' : '-mr-3'}`}
        style={{ height: rows * rowHeight }}
      >
        {/* Hung from the bottom, so that a change of height leaves the newest rows where they are. */}
        {blocks.length > 0 && (
          <Glide key={`${language} ${rowEms} ${fontSize}`} offset={bottom * rowHeight}>
            {blocks.map((block) => (
              <Paragraph
                key={block.top}
                block={block}
                fontSize={fontSize}
                lineHeight={rowHeight}
                direction={direction}
              />
            ))}
          </Glide>
        )}
      </View>
    </View>
  );
}
