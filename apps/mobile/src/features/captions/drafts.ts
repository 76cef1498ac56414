import { type CaptionLine, LANGUAGE_CODES, sentenceGap } from '@mvm/protocol';
import type { CaptionEntry } from './caption-log';

type Drafts = CaptionEntry['drafts'];

const shownOf = (entry: CaptionEntry | undefined): Drafts => ({ ...entry?.drafts, ...entry?.line.translations });

/** What a line's readers go on seeing while its own translations are made. `added` is the partial that it has taken in. */
export function draftsOf(line: CaptionLine, known: CaptionEntry | undefined, added?: CaptionEntry): Drafts {
  if (!line.isFinal) return { ...known?.drafts, ...line.translations, [line.sourceLanguage]: line.sourceText };
  if (line.corrected || line.withdrawn) return {};
  const [drafts, more] = [shownOf(known), shownOf(added)];
  for (const code of LANGUAGE_CODES) {
    if (drafts[code] && more[code]) drafts[code] += sentenceGap(code) + more[code];
  }
  return drafts;
}
