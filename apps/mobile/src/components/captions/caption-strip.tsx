import { LANGUAGES } from '@mvm/protocol';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useCall, useCaptions } from '@/features/call/hooks/use-call';
import { useCaptionTrouble } from '@/features/captions/hooks/use-caption-trouble';
import { LINE_GAP, stripLayout } from '@/features/captions/strip-layout';
import { useTheme } from '@/hooks';
import { StripLine } from './strip-line';

const PADDING = 14;

/**
 * Lines rise from the bottom of a box that never changes its size, and fade as they leave it.
 * When it stands `beside` the video, it takes the whole height.
 */
export function CaptionStrip({ beside }: { beside: boolean }) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  const layout = stripLayout(useWindowDimensions(), beside);
  const size = beside ? { flex: 1 } : { height: layout.height + 2 * PADDING };
  const { ids, shared } = useCaptions(({ strip }) => strip);
  const trouble = useCaptionTrouble();
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const hint = t('captions.hint', { language: LANGUAGES[language].nativeName });

  return (
    <View
      testID="caption-strip"
      role="region"
      aria-label={t('captions.name')}
      className="items-center overflow-hidden rounded-3xl border px-4"
      style={{ ...size, borderColor: colors.border, backgroundColor: colors.raised }}
    >
      {ids.length === 0 ? (
        <View className="flex-1 items-center justify-center gap-2">
          <Icon name="language-outline" size={24} color="muted" />
          <Text variant="original" color="muted" className="text-center">
            {trouble ? t(`captionStatus.${trouble}`) : hint}
          </Text>
        </View>
      ) : (
        <View className="absolute inset-x-4 bottom-0 items-center">
          <View className="w-full max-w-[860px]" style={{ gap: LINE_GAP, paddingBottom: PADDING }}>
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
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: PADDING, pointerEvents: 'none' }}
      />
    </View>
  );
}
