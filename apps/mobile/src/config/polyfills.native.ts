// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import { getRandomValues, randomUUID } from 'expo-crypto';

// Nor has it Web Crypto, with which `ics` draws an id for every calendar entry, even one that brings its own.
const runtime: { crypto?: object } = globalThis;
runtime.crypto ??= { getRandomValues, randomUUID };
