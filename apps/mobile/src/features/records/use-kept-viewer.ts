import type { LanguageCode, Meeting } from '@mvm/protocol';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useChineseScript } from '@/features/captions/preferences';
import type { Viewer } from '@/features/captions/reading';
import { loadTraditional, traditional } from '@/features/captions/traditional';
import { suggestCaptionLanguage } from '@/features/joining/caption-language';

/** The language and script in which an ended meeting is read, and the way to choose another language. */
export function useKeptViewer({ languages }: Pick<Meeting, 'languages'>): [Viewer, (language: LanguageCode) => void] {
  const [language, setLanguage] = useState(() => suggestCaptionLanguage(languages));
  const needsTraditional = useChineseScript() === 'zh-Hant' && languages.includes('zh');
  const convert = useStore(traditional, (loaded) => (needsTraditional ? loaded.convert : undefined));

  useEffect(() => {
    if (needsTraditional) loadTraditional().catch(() => undefined);
  }, [needsTraditional]);

  return [useMemo(() => ({ language, convert }), [language, convert]), setLanguage];
}
