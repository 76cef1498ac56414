import type { LanguageCode } from '@mvm/protocol';
import type { Job } from './engine.ts';

/** Rough on purpose: a false find only means that a sentence is translated afresh. */
const NEGATION: Partial<Record<LanguageCode, RegExp>> = {
  en: /\b(no|not|cannot|never|nothing|nobody|none|neither|without)\b|n['’]t\b/gi,
  ja: /ません|な(い|かっ|く)|ずに?[、。]/g,
  zh: /[不没]|无法|未能/g,
  ko: /[않없못]|아니|안 /g,
  es: /\b(no|nunca|nada|nadie|sin|tampoco)\b/gi,
  fr: /\b(pas|jamais|rien|aucune?|sans)\b/gi,
  de: /\b(nicht|nichts|nie|niemand|kein\w*|ohne)\b/gi,
};

const negationsIn = (text: string, language: LanguageCode) =>
  NEGATION[language] ? (text.match(NEGATION[language])?.length ?? 0) : 0;

/**
 * Whether an earlier translation still has as many negations as the source. One that comes late, as in Japanese, turns
 * the meaning round, and a small model is not sure enough of that to overrule words that are favoured.
 */
export const negatesAlike = ({ text, from, to }: Pick<Job, 'text' | 'from' | 'to'>, translation: string): boolean =>
  negationsIn(text, from) === negationsIn(translation, to);
