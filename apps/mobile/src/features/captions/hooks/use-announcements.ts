import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallSession } from '@/features/call/hooks/use-call';
import { namesOf } from '@/features/call/state/roster';
import type { CaptionEntry } from '../caption-log';
import { readingOf, type Passage } from '../reading';
import { useSelfId, useViewer } from './use-viewer';

export interface Announcement {
  key: string;
  lineId: string;
  /** Who spoke, in the interface's language. */
  label: string;
  /** Absent for a line that was withdrawn. */
  passage?: Passage;
}

/**
 * Reports each line once, when it is final and in the viewer's language, and again only if its speaker changes it.
 * One's own lines are left out, since the microphone would hear them read aloud and caption them again.
 */
export function useAnnouncements(announce: (announcement: Announcement) => void): void {
  const { t } = useTranslation('captions');
  const { call } = useCallSession();
  const viewer = useViewer();
  const selfId = useSelfId();

  /** Returns whether the line needs no more attention. */
  const offer = useEffectEvent((entry: CaptionEntry): boolean => {
    const { id, speakerParticipantId, corrected, withdrawn } = entry.line;
    if (speakerParticipantId === selfId) return true;
    const { main, settled } = readingOf(entry, viewer);
    if (!settled) return false;
    const name = namesOf(call.store.getState().participants).get(speakerParticipantId) ?? t('captions.unknownSpeaker');
    const note = withdrawn ? t('line.withdrawn') : corrected && t('line.corrected');
    const label = note ? `${name} (${note})` : `${name}:`;
    announce({ key: `${id} ${entry.version}`, lineId: id, label, passage: withdrawn ? undefined : main });
    return true;
  });

  useEffect(() => {
    const announced = new Map<string, string>();
    return call.captions.store.subscribe(({ entries, latestFinalId }) => {
      const entry = entries.get(latestFinalId ?? '');
      if (!entry || announced.get(entry.line.id) === entry.line.sourceText) return;
      if (offer(entry)) announced.set(entry.line.id, entry.line.sourceText);
    });
  }, [call]);
}
