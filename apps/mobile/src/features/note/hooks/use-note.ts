import { useStore } from 'zustand';
import { useCallSession } from '@/features/call/hooks/use-call';
import type { NoteState } from '../note';

export const useNote = <Value>(select: (state: NoteState) => Value): Value =>
  useStore(useCallSession().note.store, select);
