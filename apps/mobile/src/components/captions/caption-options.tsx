import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AskForLanguage } from '@/components/call/ask-for-language';
import { TermsLink } from '@/components/meetings/terms-link';
import { Sheet, Text, Toggle, Touchable } from '@/components/ui';
import type { Seat } from '@/features/call/state/call-state';
import { rememberForCaptions, useCaptionPreferences } from '@/features/captions/preferences';
import { captionType, TEXT_SIZES, type TextSize } from '@/features/captions/strip-layout';
import { useTheme } from '@/hooks';
import { CaptionLanguagePicker } from './caption-language-picker';
import { ChineseScriptChoice } from './chinese-script-choice';

const SIZES = Object.keys(TEXT_SIZES) as TextSize[];

/** Each size is shown as a sample of itself, since the sheet covers the strip. */
function TextSizeChoice() {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  const chosen = useCaptionPreferences(({ textSize }) => textSize);
  return (
    <View className="gap-2">
      <Text variant="label">{t('options.size')}</Text>
      <View role="radiogroup" aria-label={t('options.size')} className="flex-row gap-2">
        {SIZES.map((size) => (
          <Touchable
            key={size}
            role="radio"
            aria-label={t(`size.${size}`)}
            aria-checked={size === chosen}
            onPress={() => rememberForCaptions({ textSize: size })}
            className="flex-1 items-center justify-center rounded-[22px] py-1"
            style={{
              borderWidth: size === chosen ? 2 : 1,
              borderColor: size === chosen ? colors.primary : colors.border,
              backgroundColor: size === chosen ? colors.primaryTint : colors.raised,
              minHeight: 56,
            }}
          >
            <Text
              allowFontScaling={false}
              variant="caption"
              color={size === chosen ? 'primary' : 'text'}
              style={captionType('main', TEXT_SIZES[size])}
            >
              {t('options.sample')}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function CaptionOptions({ visible, seat, onClose }: { visible: boolean; seat: Seat; onClose: () => void }) {
  const { t } = useTranslation('captions');
  const showOriginal = useCaptionPreferences((preferences) => preferences.showOriginal);
  return (
    <Sheet visible={visible} title={t('options.title')} onClose={onClose}>
      <CaptionLanguagePicker languages={seat.meeting.languages} />
      <AskForLanguage />
      <ChineseScriptChoice forOriginals />
      <TextSizeChoice />
      <Toggle
        label={t('options.original')}
        hint={t('options.originalHint')}
        value={showOriginal}
        onChange={(value) => rememberForCaptions({ showOriginal: value })}
      />
      {seat.self.role === 'host' && <TermsLink meetingId={seat.meeting.id} onOpen={onClose} />}
    </Sheet>
  );
}
