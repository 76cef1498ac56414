import type { CaptionLine, LanguageCode } from '@mvm/protocol';
import type { CaptionEntry } from './caption-log';

export interface Passage {
  text: string;
  language: CaptionLine['sourceLanguage'];
}

/** A line as one viewer reads it. */
export interface Reading {
  /** The large text: the translation if there is one, else what was said. */
  main: Passage;
  /** What was said, when `main` is a translation of it. */
  original?: Passage;
  mark?: 'translating' | 'uncertain' | 'untranslated';
  /** Nothing more will change for this viewer. */
  settled: boolean;
}

export function readingOf({ line, drafts }: Pick<CaptionEntry, 'line' | 'drafts'>, language: LanguageCode): Reading {
  const said = { text: line.sourceText, language: line.sourceLanguage };
  if (line.uncertain) return { main: said, mark: 'uncertain', settled: line.isFinal };
  if (line.sourceLanguage === language) return { main: said, settled: line.isFinal };

  const translation = line.translations[language];
  if (translation && line.isFinal) return { main: { text: translation, language }, original: said, settled: true };
  if (line.untranslated?.includes(language)) return { main: said, mark: 'untranslated', settled: line.isFinal };

  const draft = translation ?? drafts[language];
  return draft
    ? { main: { text: draft, language }, original: said, mark: 'translating', settled: false }
    : { main: said, mark: 'translating', settled: false };
}
