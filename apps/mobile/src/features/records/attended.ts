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

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, each to the list as it is stored, since another tab may have added to it. */
export function changeAttended(change: (meetings: Attended[]) => Attended[] | Promise<Attended[]>): void {
  lastChange = lastChange
    .then(() => useAttended.persist.rehydrate())
    .then(async () => useAttended.setState({ meetings: await change(useAttended.getState().meetings) }))
    // A meeting matters more than remembering it.
    .catch(() => undefined);
}

/** Without `id`, all of them. */
export const forgetAttended = (id?: string): void =>
  changeAttended(async (meetings) => {
    const gone = meetings.filter((meeting) => !id || meeting.id === id);
    await Promise.allSettled(gone.map(async (meeting) => secureStorage.removeItem(tokenKeyOf(meeting.id))));
    return meetings.filter((meeting) => !gone.includes(meeting));
  });
