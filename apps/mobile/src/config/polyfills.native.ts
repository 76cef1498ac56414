// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import { getRandomValues, randomUUID } from 'expo-crypto';

// Nor has it Web Crypto, with which LiveKit's client draws ids.
const runtime: { crypto?: object } = globalThis;
runtime.crypto ??= { getRandomValues, randomUUID };
