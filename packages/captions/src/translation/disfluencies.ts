import type { LanguageCode } from '@mvm/protocol';
import { RULES } from '../languages/rules.ts';

/** A spoken sentence without its fillers and stutters, which set small models looping. One that is nothing else stays. */
export function fluent(sentence: string, language: LanguageCode): string {
  const tidied = RULES[language].tidy?.(sentence) ?? sentence;
  if (tidied === sentence || !/[\p{L}\p{N}]/u.test(tidied)) return sentence;
  return tidied.replace(/[,，、\s]+(?=[.?!。？！]+$)/u, '').trim();
}
