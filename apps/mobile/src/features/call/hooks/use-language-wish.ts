import { languageProspect, type LanguageCode } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { missingLanguage } from '@/features/joining/caption-language';
import { useOfferedLanguages } from '@/features/languages/use-offered-languages';
import { hostAmong } from '../language-wish';
import { seatOf } from '../state/call-state';
import { useCall, useCallSession } from './use-call';
import { useLanguageName } from './use-language-name';

export function useMeetingLanguages(): readonly LanguageCode[] {
  const { preview } = useCallSession().entry;
  return useCall(({ languages }) => languages) ?? preview.languages;
}

/** A host changes the languages themselves, and a projector has none of its own. */
export function useMayAsk(): boolean {
  const { asksName, purpose } = useCallSession().entry;
  const isHost = useCall(({ phase }) => seatOf(phase)?.self.role === 'host');
  return !isHost && !asksName && purpose !== 'projector';
}

/** The language that this guest has asked for, or else their own if the meeting lacks it. */
export function useLackedLanguage(): LanguageCode | undefined {
  const languages = useMeetingLanguages();
  const wanted = useStore(useCallSession().languageWish, ({ language }) => language);
  const lacked = wanted && !languages.includes(wanted) ? wanted : missingLanguage(languages);
  return useMayAsk() ? lacked : undefined;
}

/** Where a guest stands with a language that the meeting lacks: in words, and what they can do about it. */
export function useLanguageStanding(language: LanguageCode) {
  const { t } = useTranslation('call');
  const { languageWish, entry } = useCallSession();
  const languages = useMeetingLanguages();
  const isTranslated = useOfferedLanguages(languages, entry.server).includes(language);
  const host = useCall(({ participants }) => hostAmong(participants));
  const isIn = useCall(({ phase }) => phase.name === 'meeting');
  const isWanted = useStore(languageWish, (wish) => wish.language === language);
  const name = useLanguageName(language, { withOwn: true });
  const prospect = languageProspect(language, languages, host);

  if (prospect === 'declined' || prospect === 'no_room') return { message: t(`language.${prospect}`, { name }) };
  if (isWanted) {
    const asked = host?.status === 'joined' && !host.away ? 'asked' : 'hostAway';
    return {
      message: t(`language.${isIn ? asked : 'willAsk'}`, { name }),
      action: { label: t('language.takeBack'), onPress: () => languageWish.setState({ language: undefined }) },
    };
  }
  const ask = { label: t('language.ask'), onPress: () => languageWish.setState({ language, dismissed: true }) };
  return { message: t('language.lacking', { name }), action: isTranslated ? ask : undefined };
}
