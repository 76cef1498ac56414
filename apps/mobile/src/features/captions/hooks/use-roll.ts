import type { LanguageCode } from '@mvm/protocol';
import { gapLength } from '@mvm/protocol/transcript';
import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import { systemClock } from '@/features/call/state/clock';
import { namesOf } from '@/features/call/state/roster';
import { Roll, type Labels, type RollState } from '../roll/roll';
import { useSentenceSelector } from './use-sentences';

const NOTES = {
  uncertain: 'captions.uncertain',
  untranslated: 'captions.untranslated',
  corrected: 'line.corrected',
  withdrawn: 'line.withdrawn',
  gap: 'line.gap',
} as const;

/** The live captions in a language, as rows of so many ems. Another language or width sets them anew. */
export function useRoll(language: LanguageCode, rowEms: number, rowCount: number): RollState {
  const { t } = useTranslation('captions');
  const { store } = useCallSession().call.captions;
  const names = useCall(({ participants }) => namesOf(participants));
  const select = useSentenceSelector(language);
  const { roll, sentencesOf } = useMemo(
    () => ({ roll: new Roll(rowEms, systemClock), sentencesOf: select }),
    [rowEms, select],
  );

  useLayoutEffect(() => {
    const labels: Labels = {
      nameOf: (id) => (id === '' ? '' : (names.get(id) ?? t('captions.unknownSpeaker'))),
      notesOf: ({ lineId, note, gapMs = 0, awaited }) => [
        ...(lineId === store.getState().firstMissedId && !awaited ? [t('missed.mark')] : []),
        ...(note ? [t(NOTES[note], { length: gapLength(gapMs) })] : []),
      ],
    };
    const show = () => roll.show(sentencesOf(store.getState()), labels, rowCount);
    show();
    const unsubscribe = store.subscribe(show);
    return () => {
      unsubscribe();
      roll.stop();
    };
  }, [names, roll, rowCount, sentencesOf, store, t]);

  return useStore(roll.store);
}
