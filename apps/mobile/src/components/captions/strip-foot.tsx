import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarText, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { IN_BARS } from '@/components/ui/bar-text';
import { TYPE } from '@/config/theme';
import { useCall, useCaptions } from '@/features/call/hooks/use-call';
import { isCorrectable } from '@/features/captions/hooks/use-reading';
import { useSelfId } from '@/features/captions/hooks/use-viewer';
import { useCaptionPreferences } from '@/features/captions/preferences';
import { STRIP_FOOT } from '@/features/captions/strip-layout';
import { useFontScale } from '@/hooks';
import { OriginalRows } from './original-rows';

/** The last button reaches this far into the strip's padding, in points. */
const OVERHANG = 10;
/** What the original's rows leave free of the foot, in points. */
const CLEARANCE = 8;

export interface StripActions {
  onOptions: () => void;
  onCorrect: (lineId: string) => void;
  /** There while the reader is offered what they missed. */
  onMissed?: () => void;
}

interface Props extends StripActions {
  width: number;
  /** The captions' own, with which the words line up. */
  margin: number;
}

/** The words as they are said, and the buttons, which never move under a thumb. */
export function StripFoot({ width, margin, onOptions, onCorrect, onMissed }: Props) {
  const { t } = useTranslation('captions');
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const showOriginal = useCaptionPreferences((preferences) => preferences.showOriginal);
  const fontSize = Math.round(TYPE.original.fontSize * Math.min(useFontScale(), IN_BARS));
  const selfId = useSelfId();
  const ownId = useCaptions(
    ({ live, entries }) => live.filter(({ id }) => isCorrectable(entries.get(id)?.line, selfId)).at(-1)?.id,
  );
  const buttons = (ownId === undefined ? 1 : 2) * STRIP_FOOT - OVERHANG;

  return (
    <View style={{ width, height: STRIP_FOOT }}>
      <View className="flex-1 flex-row items-center" style={{ paddingLeft: margin, marginRight: -OVERHANG }}>
        {onMissed ? (
          <Touchable onPress={onMissed} className="flex-1 flex-row items-center gap-1.5">
            <Icon name="play-back-outline" size={18} color="primary" />
            <BarText>
              <Text variant="label" color="primary" numberOfLines={1} className="shrink underline">
                {t('missed.read')}
              </Text>
            </BarText>
          </Touchable>
        ) : (
          <OriginalRows
            language={language}
            fontSize={fontSize}
            width={width - margin - buttons}
            height={STRIP_FOOT - CLEARANCE}
            always={showOriginal}
          />
        )}
        {ownId !== undefined && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('correct.title')}
            onPress={() => onCorrect(ownId)}
          />
        )}
        <IconButton variant="plain" icon="text-outline" label={t('options.title')} onPress={onOptions} />
      </View>
    </View>
  );
}
