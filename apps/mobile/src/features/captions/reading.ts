import type { CaptionLine, LanguageCode } from '@mvm/protocol';
import type { CaptionEntry } from './caption-log';
import type { Convert } from './chinese-script';

export interface Viewer {
  language: LanguageCode;
  /** There for a reader of Traditional Chinese. */
  convert?: Convert;
}

export interface Passage {
  text: string;
  /** A BCP-47 tag, which for Chinese names the script. */
  language: string;
}

/** A line as one viewer reads it. */
export interface Reading {
  /** The large text: the translation if there is one, else what was said. */
  main: Passage;
  /** What was said, when `main` is a translation of it. */
  original?: Passage;
  mark?: 'translating' | 'uncertain' | 'untranslated';
  /** Nothing more will change for this viewer, unless the speaker corrects it. */
  settled: boolean;
}

export function passageOf(text: string, language: CaptionLine['sourceLanguage'], convert?: Convert): Passage {
  if (language !== 'zh') return { text, language };
  return convert ? { text: convert(text), language: 'zh-Hant' } : { text, language: 'zh-Hans' };
}

export function readingOf({ line, drafts }: Pick<CaptionEntry, 'line' | 'drafts'>, viewer: Viewer): Reading {
  const { language, convert } = viewer;
  const said = passageOf(line.sourceText, line.sourceLanguage, convert);
  const translated = (text: string) => ({ main: passageOf(text, language, convert), original: said });
  if (line.gap) return { main: { ...said, text: '' }, settled: true };
  if (line.withdrawn || line.sourceLanguage === language) return { main: said, settled: line.isFinal };

  if (line.isFinal) {
    const translation = line.translations[language];
    if (line.uncertain) return { main: said, mark: 'uncertain', settled: true };
    if (translation) return { ...translated(translation), settled: true };
    if (line.untranslated?.includes(language)) return { main: said, mark: 'untranslated', settled: true };
  }

  // Once there are words in the viewer's language, only the final line can take them away.
  const draft = drafts[language];
  // An extended line had lost its mark, which would only flash.
  if (draft) return { ...translated(draft), mark: line.additions ? undefined : 'translating', settled: false };
  if (line.untranslated?.includes(language)) return { main: said, mark: 'untranslated', settled: false };
  return { main: said, mark: line.uncertain ? 'uncertain' : 'translating', settled: false };
}
