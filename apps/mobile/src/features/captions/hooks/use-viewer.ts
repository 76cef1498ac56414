import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import { seatOf, type Phase } from '@/features/call/state/call-state';
import { useChineseScript } from '../preferences';
import type { Viewer } from '../reading';
import { loadTraditional, traditional } from '../traditional';

const anySeatOf = (phase: Phase) => (phase.name === 'over' ? phase.attended?.seat : seatOf(phase));

export const useSelfId = (): string | undefined => useCall(({ phase }) => anySeatOf(phase)?.self.id);

export function useMeetingHasChinese(): boolean {
  const { preview } = useCallSession().entry;
  return useCall(({ phase, languages }) =>
    (anySeatOf(phase)?.meeting.languages ?? languages ?? preview.languages).includes('zh'),
  );
}

/** Fetches the dictionaries for those who need them. If that fails, it tries again once the connection is back. */
export function usePrepareScript(): void {
  const hasChinese = useMeetingHasChinese();
  const needed = useChineseScript() === 'zh-Hant' && hasChinese;
  const connection = useCall(({ links }) => links.events);
  useEffect(() => {
    if (needed) loadTraditional().catch(() => undefined);
  }, [needed, connection]);
}

export function useViewer(): Viewer {
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const script = useChineseScript();
  const convert = useStore(traditional, (loaded) => (script === 'zh-Hant' ? loaded.convert : undefined));
  return useMemo(() => ({ language, convert }), [language, convert]);
}

/** The BCP-47 tag of the language that the viewer reads, and so most likely types. */
export function useViewerTag(): string {
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const script = useChineseScript();
  return language === 'zh' ? script : language;
}
