import { useEffect, useState } from 'react';
import { i18n, INTERFACE_LANGUAGES } from '@/config/i18n';
import { usePreferences } from '@/state/preferences';
import { useSessionStore } from '@/state/session';
import { deviceLanguages } from '@/utils/device-languages';

async function applyLanguage(): Promise<void> {
  const wanted = [usePreferences.getState().interfaceLanguage, ...deviceLanguages()];
  const language = wanted.find((code) => code && INTERFACE_LANGUAGES.includes(code)) ?? 'en';
  await i18n.changeLanguage(language);
}

/** True once what was remembered has been read, so that the first screen is in the right theme and language. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([usePreferences.persist.rehydrate(), useSessionStore.persist.rehydrate()])
      .then(applyLanguage)
      .finally(() => setReady(true));

    return usePreferences.subscribe((now, before) => {
      if (now.interfaceLanguage !== before.interfaceLanguage) void applyLanguage();
    });
  }, []);

  return ready;
}
