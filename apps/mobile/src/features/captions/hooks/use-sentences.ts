import type { LanguageCode } from '@mvm/protocol';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCaptions } from '@/features/call/hooks/use-call';
import type { CaptionEntry } from '../caption-log';
import type { Viewer } from '../reading';
import { sentenceOf, type Sentence } from '../roll/sentences';
import { useViewer } from './use-viewer';

/** Whatever began this long before a reader turned to a language, and has no words in it, is old by the time they come. */
const FRESH_MS = 8000;

function sentencesFor(viewer: Viewer) {
  const known = new WeakMap<CaptionEntry, Sentence>();
  const passedOver = new Set<string>();
  const freshFrom = Date.now() - FRESH_MS;
  return (entry: CaptionEntry | undefined, heardAt: number): Sentence[] => {
    if (!entry) return [];
    const sentence = known.get(entry) ?? sentenceOf(entry, viewer);
    known.set(entry, sentence);
    if (sentence.awaited && entry.line.isFinal && heardAt < freshFrom) passedOver.add(sentence.key);
    return passedOver.has(sentence.key) ? [] : [sentence];
  };
}

/** What has been said live, in one of the meeting's languages. */
export function useSentences(language: LanguageCode): readonly Sentence[] {
  const { convert } = useViewer();
  const read = useMemo(() => sentencesFor({ language, convert }), [language, convert]);
  return useCaptions(useShallow(({ live, entries }) => live.flatMap(({ id, heardAt }) => read(entries.get(id), heardAt))));
}
