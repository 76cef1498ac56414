import { LANGUAGES } from '@mvm/protocol';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text } from '@/components/ui';
import { useCall, useCaptions } from '@/features/call/hooks/use-call';
import { useCaptionTrouble } from '@/features/captions/hooks/use-caption-trouble';
import { isCorrectable } from '@/features/captions/hooks/use-reading';
import { useSelfId } from '@/features/captions/hooks/use-viewer';
import { useStripLayout } from '@/features/captions/hooks/use-strip-layout';
import { LINE_GAP, STRIP_PADDING, type StripPlace } from '@/features/captions/strip-layout';
import { useTheme } from '@/hooks';
import { StripLine } from './strip-line';

interface Props {
  place: StripPlace;
  onOptions: () => void;
  onCorrect: (lineId: string) => void;
}

/**
 * Lines fill a box of fixed size from its top, so that words stay where they first appeared. Only once it is full do
 * they rise, and fade as they leave. The buttons stand apart at the side, where they never move under a thumb.
 */
export function CaptionStrip({ place, onOptions, onCorrect }: Props) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  const layout = useStripLayout(place);
  const size = place === 'beside' ? { flex: 1 } : { height: layout.height + 2 * STRIP_PADDING };
  const { ids, shared } = useCaptions(({ strip }) => strip);
  const selfId = useSelfId();
  const ownId = useCaptions(({ strip, entries }) =>
    strip.ids.filter((id) => isCorrectable(entries.get(id)?.line, selfId)).at(-1),
  );

  return (
    <View
      testID="caption-strip"
      role="region"
      aria-label={t('captions.name')}
      className="flex-row overflow-hidden rounded-3xl border pl-4"
      style={{ ...size, borderColor: colors.border, backgroundColor: colors.raised }}
    >
      <View className="flex-1">
        {ids.length === 0 ? (
          <EmptyStrip />
        ) : (
          <View className="absolute inset-x-0 bottom-0 min-h-full items-center">
            <View className="w-full max-w-[860px]" style={{ gap: LINE_GAP, paddingVertical: STRIP_PADDING - 1 }}>
              {ids.map((id) => (
                <StripLine
                  key={id}
                  id={id}
                  past={!shared && id !== ids.at(-1)}
                  {...(shared ? layout.shared : layout.alone)}
                />
              ))}
            </View>
          </View>
        )}
        <LinearGradient
          colors={[colors.raised, `${colors.raised}00`]}
          locations={[0.35, 1]}
          style={{ position: 'absolute', top: 0, left: 0, right: 0, height: STRIP_PADDING, pointerEvents: 'none' }}
        />
      </View>
      <View className="justify-between p-0.5">
        <IconButton variant="plain" icon="text-outline" label={t('options.title')} onPress={onOptions} />
        {ownId !== undefined && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('correct.title')}
            onPress={() => onCorrect(ownId)}
          />
        )}
      </View>
    </View>
  );
}

function EmptyStrip() {
  const { t } = useTranslation('captions');
  const trouble = useCaptionTrouble();
  const language = useCall(({ captionLanguage }) => LANGUAGES[captionLanguage].nativeName);
  return (
    <View className="flex-1 items-center justify-center gap-2 pl-8">
      <Icon name="language-outline" size={24} color="muted" />
      <Text variant="original" color="muted" className="text-center">
        {trouble ? t(`captionStatus.${trouble}`) : t('captions.hint', { language })}
      </Text>
    </View>
  );
}
