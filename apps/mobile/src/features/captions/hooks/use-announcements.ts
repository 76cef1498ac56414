import { gapLength } from '@mvm/protocol/transcript';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallSession } from '@/features/call/hooks/use-call';
import { namesOf } from '@/features/call/state/roster';
import type { CaptionEntry } from '../caption-log';
import { readingOf, type Passage } from '../reading';
import { unheardPart } from '../unheard';
import { useSelfId, useViewer } from './use-viewer';

export interface Announcement {
  key: string;
  lineId: string;
  /** Who spoke, in the interface's language. */
  label: string;
  /** Absent for a line that was withdrawn, and for a gap. */
  passage?: Passage;
}

/**
 * Reports each line once, when it is final and in the viewer's language, and again only if its speaker changes or adds to it.
 * One's own lines are left out, since the microphone would hear them read aloud and caption them again.
 */
export function useAnnouncements(announce: (announcement: Announcement) => void): void {
  const { t } = useTranslation('captions');
  const { call } = useCallSession();
  const viewer = useViewer();
  const selfId = useSelfId();

  /** Returns the line's text as the viewer now knows it, or nothing if it needs attention again later. */
  const offer = useEffectEvent((entry: CaptionEntry, heard = ''): string | undefined => {
    const { id, speakerParticipantId, corrected, withdrawn, gap } = entry.line;
    if (speakerParticipantId === selfId && !gap) return '';
    const { main, settled } = readingOf(entry, viewer);
    if (!settled) return undefined;
    const name = namesOf(call.store.getState().participants).get(speakerParticipantId) ?? t('captions.unknownSpeaker');
    const about = { key: `${id} ${entry.version}`, lineId: id };
    if (gap) {
      const note = t('line.gap', { length: gapLength(gap.durationMs) });
      announce({ ...about, label: gap.everyone ? note : `${name} (${note})` });
    } else if (withdrawn) {
      announce({ ...about, label: `${name} (${t('line.withdrawn')})` });
    } else if (corrected) {
      announce({ ...about, label: `${name} (${t('line.corrected')})`, passage: main });
    } else {
      const text = heard ? unheardPart(main.text, heard) : main.text;
      if (text) announce({ ...about, label: `${name}:`, passage: { ...main, text } });
    }
    return main.text;
  });

  useEffect(() => {
    const announced = new Map<string, { said: string; heard: string }>();
    return call.captions.store.subscribe(({ entries, latestFinalId }) => {
      const entry = entries.get(latestFinalId ?? '');
      if (!entry) return;
      const { id, sourceLanguage, sourceText } = entry.line;
      const [before, said] = [announced.get(id), `${sourceLanguage} ${sourceText}`];
      if (before?.said === said) return;
      const heard = offer(entry, before?.heard);
      if (heard !== undefined) announced.set(id, { said, heard });
    });
  }, [call]);
}
