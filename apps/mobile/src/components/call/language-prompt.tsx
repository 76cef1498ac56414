import type { LanguageCode, Participant } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, IconButton, showToast, useTapGuard } from '@/components/ui';
import { useAction } from '@/features/call/hooks/use-action';
import { useCall, useCallSession, useName } from '@/features/call/hooks/use-call';
import { useLanguageName } from '@/features/call/hooks/use-language-name';
import { useLackedLanguage, useLanguageStanding } from '@/features/call/hooks/use-language-wish';
import { requestedLanguages } from '@/features/call/language-wish';
import type { Seat } from '@/features/call/state/call-state';
import { Prompt } from './prompt';

function Request({ language, by }: { language: LanguageCode; by: Participant[] }) {
  const { t } = useTranslation('call');
  const { call } = useCallSession();
  const [person, name] = [useName(by[0]?.id), useLanguageName(language)];
  const add = useAction(() => call.ask('language.add', { language }));
  const decline = useAction(() => call.ask('language.decline', { language }));
  const number = by.length;
  // The next request takes this one's place.
  useTapGuard();
  return (
    <Prompt text={number === 1 ? t('language.oneAsks', { person, name }) : t('language.manyAsk', { number, name })}>
      <Button
        compact
        variant="plain"
        label={t('language.decline')}
        accessibilityLabel={t('language.declineName', { name })}
        busy={decline.busy}
        onPress={decline.run}
      />
      <Button
        compact
        label={t('language.add')}
        accessibilityLabel={t('language.addName', { name })}
        busy={add.busy}
        onPress={add.run}
      />
    </Prompt>
  );
}

function MostWanted({ languages }: { languages: LanguageCode[] }) {
  const [request] = requestedLanguages(
    useCall(({ participants }) => participants),
    languages,
  );
  return request && <Request key={request.language} {...request} />;
}

function Lacked({ language }: { language: LanguageCode }) {
  const { t } = useTranslation('call');
  const { languageWish } = useCallSession();
  const { message, action } = useLanguageStanding(language);
  const ask = () => {
    action?.onPress();
    showToast(t('language.sent'));
  };
  useTapGuard();
  return (
    <Prompt text={message}>
      <IconButton
        icon="close"
        label={t('devices.dismiss')}
        onPress={() => languageWish.setState({ dismissed: true })}
      />
      {action && <Button compact label={action.label} onPress={ask} />}
    </Prompt>
  );
}

/** For the host, one requested language at a time. For a guest, once, that the meeting lacks theirs. */
export function LanguagePrompt({ seat: { self, meeting } }: { seat: Seat }) {
  const lacked = useLackedLanguage();
  const knows = useStore(useCallSession().languageWish, ({ language, dismissed }) => Boolean(language ?? dismissed));
  if (self.role === 'host') return <MostWanted languages={meeting.languages} />;
  return lacked && !knows && <Lacked language={lacked} />;
}
