import { isolated, LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import { createInstance, type BackendModule, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';
import app from './locales/en/app.json';
import type call from './locales/en/call.json';
import type captions from './locales/en/captions.json';
import type chat from './locales/en/chat.json';
import type controls from './locales/en/controls.json';
import type files from './locales/en/files.json';
import type languages from './locales/en/languages.json';
import type note from './locales/en/note.json';
import type records from './locales/en/records.json';
import type terms from './locales/en/terms.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    keySeparator: false;
    resources: {
      app: typeof app;
      call: typeof call;
      captions: typeof captions;
      chat: typeof chat;
      controls: typeof controls;
      files: typeof files;
      languages: typeof languages;
      note: typeof note;
      records: typeof records;
      terms: typeof terms;
    };
  }
}

/** Every catalogue but English, each fetched when first needed. A new folder in `locales/` is a new language. */
const catalogues = require.context('./locales', true, /^\.\/(?!en\/)\w+\/\w+\.json$/, 'lazy');
/** Traditional Chinese, which metro.config.js derives from Simplified. */
const derived = require.context('./.locales', true, /\.json$/, 'lazy');

async function loadCatalogue(path: string): Promise<ResourceKey> {
  const source = derived.keys().includes(path) ? derived : catalogues;
  return (await source<Promise<{ default: ResourceKey }>>(path)).default;
}

export const INTERFACE_LANGUAGES: LanguageCode[] = LANGUAGE_CODES.filter(
  (code) => code === 'en' || catalogues.keys().includes(`./${code}/app.json`),
);

const lazyCatalogues: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, namespace, done) => {
    loadCatalogue(`./${language}/${namespace}.json`).then(
      (catalogue) => done(null, catalogue),
      // i18next then falls back to English.
      (error: unknown) => done(String(error), false),
    );
  },
};

export const i18n = createInstance().use(lazyCatalogues).use(initReactI18next);

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  load: 'currentOnly',
  ns: ['app'],
  defaultNS: 'app',
  resources: { en: { app } },
  partialBundledLanguages: true,
  initAsync: false,
  keySeparator: false,
  showSupportNotice: false,
  // React never reads a string as markup, but an Arabic name would reorder the words around it.
  interpolation: { escape: isolated },
  react: { useSuspense: false },
});
