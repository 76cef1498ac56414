import { useDeferredValue, useMemo } from 'react';
import { useCall, useCallSession, useCaptions } from '@/features/call/hooks/use-call';
import { namesOf } from '@/features/call/state/roster';
import { fold } from '../fold';
import { searchFor } from '../search';
import { useViewer } from './use-viewer';

/** The lines whose words or speaker match what was typed, or all of them while nothing is. */
export function useSearch(typed: string): { ids: readonly string[]; query: string } {
  const { captions } = useCallSession().call;
  const query = fold(useDeferredValue(typed)).trim();
  const order = useCaptions((state) => state.order);
  const revision = useCaptions((state) => (query ? state.revision : undefined));
  const participants = useCall((state) => state.participants);
  const viewer = useViewer();
  const matches = useMemo(() => searchFor(viewer), [viewer]);

  const ids = useMemo(() => {
    if (revision === undefined) return order;
    const { entries } = captions.store.getState();
    const speakers = [...namesOf(participants)].filter(([, name]) => fold(name).includes(query)).map(([id]) => id);
    return order.filter((id) => {
      const entry = entries.get(id);
      if (!entry?.line.isFinal || entry.line.gap?.everyone) return false;
      return speakers.includes(entry.line.speakerParticipantId) || matches(entry, query);
    });
  }, [captions, matches, order, participants, query, revision]);
  return { ids, query };
}
