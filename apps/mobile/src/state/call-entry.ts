import type { LanguageCode, MeetingPreview } from '@mvm/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Over } from '@/features/call/state/call-state';
import type { Purpose } from '@/features/joining/reading-link';
import { tabStorage } from '@/services/storage';
import { accountTokenFor } from './session';

/** All that the call needs to take a seat. */
export interface CallEntry {
  server: string;
  preview: MeetingPreview;
  displayName: string;
  captionLanguage: LanguageCode;
  accountToken?: string;
  /** The host comes from Meeting detail, past the Join form, so Pre-join asks for the name. */
  asksName?: boolean;
  /** With one, the call is entered at once, with no devices and no sound. */
  purpose?: Purpose;
  /** How someone who waits means to go in. With it, a reload puts them back on the waiting list unaided. */
  waitingAs?: { readsOnly: boolean; microphone: boolean; camera: boolean };
  /** How the call ended for someone who attended, so that a reload still lets them save the transcript. */
  over?: Over;
}

export const useCallEntry = create<{ entry?: CallEntry }>()(
  persist(() => ({}), { name: 'mvm.call-entry', storage: createJSONStorage(() => tabStorage) }),
);

const CHAT_KEY = 'mvm.chat';

/** The chat's unsent text outlasts a reload, but not the entry, which goes on the way Home and with the account. */
export const keptChat = {
  read: (): string | null => tabStorage.getItem(CHAT_KEY),
  write(json: string | undefined): void {
    // A call that is being closed still writes, after its entry has gone.
    if (json === undefined || !useCallEntry.getState().entry) tabStorage.removeItem(CHAT_KEY);
    else tabStorage.setItem(CHAT_KEY, json);
  },
};

export function setCallEntry(entry: CallEntry | undefined): void {
  if (entry?.preview.code !== useCallEntry.getState().entry?.preview.code) keptChat.write(undefined);
  useCallEntry.setState({ entry });
}

export const changeCallEntry = (changes: Partial<CallEntry>): void =>
  void useCallEntry.setState(({ entry }) => ({ entry: entry && { ...entry, ...changes } }));

/** The account's token goes along only to its own server, where it makes the host the host. */
export function lendAccountToCall(): void {
  const { entry } = useCallEntry.getState();
  // A projector is often a second window of the host's own browser, and must not take their seat.
  if (entry && entry.purpose !== 'projector') changeCallEntry({ accountToken: accountTokenFor(entry.server) });
}
