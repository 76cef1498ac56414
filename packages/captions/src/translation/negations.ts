import type { LanguageCode } from '@mvm/protocol';
import { RULES } from '../languages/rules.ts';
import type { Job } from './engine.ts';

const negationsIn = (text: string, language: LanguageCode) => text.match(RULES[language].negation)?.length ?? 0;

/**
 * Whether an earlier translation still has as many negations as the source. One that comes late, as in Japanese, turns
 * the meaning round, and a small model is not sure enough of that to overrule words that are favoured.
 */
export const negatesAlike = ({ text, from, to }: Pick<Job, 'text' | 'from' | 'to'>, translation: string): boolean =>
  negationsIn(text, from) === negationsIn(translation, to);
