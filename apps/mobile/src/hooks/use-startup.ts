import { useEffect, useState } from 'react';
import { i18n, INTERFACE_LANGUAGES } from '@/config/i18n';
import { scriptOfTags } from '@/features/captions/chinese-script';
import { openingLinkLookedUp } from '@/features/joining/opening-link';
import { dropExpiredDrafts } from '@/features/note/kept-drafts';
import { usePreferences } from '@/state/preferences';
import { useSessionStore } from '@/state/session';
import { deviceLanguages } from '@/utils/device-languages';
import { deviceTags } from '@/utils/device-tags';

async function applyLanguage(): Promise<void> {
  const wanted = [usePreferences.getState().interfaceLanguage, ...deviceLanguages()];
  const language = wanted.find((code) => code && INTERFACE_LANGUAGES.includes(code)) ?? 'en';
  const traditional = language === 'zh' && scriptOfTags(deviceTags()) === 'zh-Hant';
  await i18n.changeLanguage(traditional ? 'zh-Hant' : language);
}

/** True once what was remembered has been read, so that the first screen is in the right theme and language. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    dropExpiredDrafts();
    void Promise.allSettled([usePreferences.persist.rehydrate(), useSessionStore.persist.rehydrate()])
      .then(() => Promise.all([applyLanguage(), openingLinkLookedUp]))
      .finally(() => setReady(true));

    return usePreferences.subscribe((now, before) => {
      if (now.interfaceLanguage !== before.interfaceLanguage) void applyLanguage();
    });
  }, []);

  return ready;
}
