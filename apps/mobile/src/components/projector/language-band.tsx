import { LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RollingCaptions } from '@/components/captions/rolling-captions';
import { useCaptions } from '@/features/call/hooks/use-call';
import { WallText } from './wall-text';

/** The size of what is no caption, as a share of the captions'. */
const ASIDE = 0.45;

/** One language's captions. Its name stands at the right, on the row that is kept for the speaker's. */
export function LanguageBand({ language, fontSize }: { language: LanguageCode; fontSize: number }) {
  const { t } = useTranslation('controls', { lng: language });
  const isEmpty = useCaptions(({ live }) => live.length === 0);
  const aside = { lang: language, color: 'muted', size: fontSize * ASIDE } as const;
  return (
    <View testID={`projector-${language}`} className="flex-1">
      <RollingCaptions language={language} fontSize={fontSize} />
      <WallText {...aside} role="heading" className="absolute right-0 top-0.5">
        {LANGUAGES[language].nativeName}
      </WallText>
      {isEmpty && (
        <View className="absolute inset-0 justify-center">
          <WallText {...aside}>{t('float.empty')}</WallText>
        </View>
      )}
    </View>
  );
}
