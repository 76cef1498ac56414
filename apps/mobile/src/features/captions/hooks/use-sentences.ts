import type { LanguageCode } from '@mvm/protocol';
import { useMemo } from 'react';
import { sentencesFor } from '../roll/sentences';
import { useViewer } from './use-viewer';

/** Selects what has been said live, in one of the meeting's languages. */
export function useSentenceSelector(language: LanguageCode): ReturnType<typeof sentencesFor> {
  const { convert } = useViewer();
  return useMemo(() => sentencesFor({ language, convert }, Date.now), [language, convert]);
}
