import { languageProspect, MAX_MEETING_LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, LanguagePicker } from '@/components/ui';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import {
  useLackedLanguage,
  useLanguageStanding,
  useMayAsk,
  useMeetingLanguages,
} from '@/features/call/hooks/use-language-wish';
import { hostAmong } from '@/features/call/language-wish';
import { useOfferedLanguages } from '@/features/languages/use-offered-languages';

function Standing({ language }: { language: LanguageCode }) {
  return <Banner icon="language-outline" {...useLanguageStanding(language)} />;
}

/** Tells a guest that the meeting lacks their language, and lets them ask for it. */
export function LackedLanguage() {
  const language = useLackedLanguage();
  return language && <Standing language={language} />;
}

function OtherLanguages({ onPicked }: { onPicked: () => void }) {
  const { t } = useTranslation('call');
  const { languageWish, entry } = useCallSession();
  const languages = useMeetingLanguages();
  const host = useCall(({ participants }) => hostAmong(participants));
  const others = useOfferedLanguages(languages, entry.server).filter(
    (language) => languageProspect(language, languages, host) === 'possible',
  );
  const pick = (language: LanguageCode) => {
    languageWish.setState({ language, dismissed: true });
    onPicked();
  };
  return <LanguagePicker label={t('language.askAnother')} languages={others} value={undefined} onPick={pick} />;
}

/** As `LackedLanguage`, with a way to ask for any other, since a phone is not always set to its owner's best language. */
export function AskForLanguage() {
  const { t } = useTranslation('call');
  const [choosing, setChoosing] = useState(false);
  const hasRoom = useMeetingLanguages().length < MAX_MEETING_LANGUAGES;
  const mayAsk = useMayAsk() && hasRoom;
  return (
    <>
      <LackedLanguage />
      {mayAsk && choosing && <OtherLanguages onPicked={() => setChoosing(false)} />}
      {mayAsk && !choosing && (
        <Button compact variant="plain" label={t('language.askAnother')} onPress={() => setChoosing(true)} />
      )}
    </>
  );
}
