import type { LanguageCode, MeetingPreview } from '@mvm/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tabStorage } from '@/services/storage';

/** All that the call needs to take a seat. */
export interface CallEntry {
  server: string;
  preview: MeetingPreview;
  displayName: string;
  captionLanguage: LanguageCode;
  accountToken?: string;
}

export const useCallEntry = create<{ entry?: CallEntry }>()(
  persist(() => ({}), { name: 'mvm.call-entry', storage: createJSONStorage(() => tabStorage) }),
);

export const setCallEntry = (entry: CallEntry | undefined): void => void useCallEntry.setState({ entry });
