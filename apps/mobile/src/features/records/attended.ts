import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage, secureStorage } from '@/services/storage';

/** A meeting into which a guest was let on this device. Its code may lead to a later meeting by now, but its id can't. */
export interface Attended {
  id: string;
  server: string;
  code: string;
  title: string;
  /** The latest time, if there were several. */
  joinedAt: string;
  endedAt?: string | null;
}

/** Newest first. */
export const useAttended = create<{ meetings: Attended[] }>()(
  persist(() => ({ meetings: [] as Attended[] }), {
    name: 'mvm.attended',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

/** Where the secure store keeps the seat's token. */
export const tokenKeyOf = (id: string): string => `mvm.attended.${id}`;

/** Without `id`, all of them. */
export function forgetAttended(id?: string): void {
  const { meetings } = useAttended.getState();
  const gone = meetings.filter((meeting) => !id || meeting.id === id);
  if (gone.length === 0) return;
  useAttended.setState({ meetings: meetings.filter((meeting) => !gone.includes(meeting)) });
  void Promise.allSettled(gone.map(async (meeting) => secureStorage.removeItem(tokenKeyOf(meeting.id))));
}
