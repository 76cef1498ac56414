import type { User } from '@mvm/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '@/services/storage';

export interface Session {
  /** The server that issued the token, and the only one that may see it. */
  server: string;
  token: string;
  user: User;
}

export const useSessionStore = create<{ session?: Session }>()(
  persist(() => ({}), { name: 'mvm.session', storage: createJSONStorage(() => secureStorage) }),
);

export const useSession = (): Session | undefined => useSessionStore(({ session }) => session);

export function accountTokenFor(server: string): string | undefined {
  const { session } = useSessionStore.getState();
  return session?.server === server ? session.token : undefined;
}
