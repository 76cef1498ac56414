import { directionOfLanguage, LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { View } from 'react-native';
import { RollingCaptions } from '@/components/captions/rolling-captions';
import { useCaptions } from '@/features/call/hooks/use-call';
import { WALL_WORDS } from '@/features/projector/wall-words';
import { WallText } from './wall-text';

/** The size of what is no caption, as a share of the captions'. */
const ASIDE = 0.45;

/** One language's captions. Its name stands at the end of the row that is kept for the speaker's. */
export function LanguageBand({ language, fontSize }: { language: LanguageCode; fontSize: number }) {
  const isEmpty = useCaptions(({ live }) => live.length === 0);
  const aside = { lang: language, color: 'muted', size: fontSize * ASIDE } as const;
  const end = directionOfLanguage(language) === 'rtl' ? 'left-0' : 'right-0';
  return (
    <View testID={`projector-${language}`} className="flex-1">
      <RollingCaptions language={language} fontSize={fontSize} />
      <WallText {...aside} role="heading" className={`absolute top-0.5 ${end}`}>
        {LANGUAGES[language].nativeName}
      </WallText>
      {isEmpty && (
        <View className="absolute inset-0 justify-center">
          <WallText {...aside}>{WALL_WORDS[language].empty}</WallText>
        </View>
      )}
    </View>
  );
}
