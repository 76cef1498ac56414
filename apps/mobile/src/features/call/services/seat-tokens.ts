import type { Purpose } from '@/features/joining/reading-link';
import { secureStorage } from '@/services/storage';

const KEY = 'mvm.seats';
/** The last few meetings, which also keeps the value within what a phone's secure store takes. */
const MAX_SEATS = 8;

type Seats = [place: string, token: string][];

async function load(): Promise<Seats> {
  try {
    const stored: unknown = JSON.parse((await secureStorage.getItem(KEY)) ?? '[]');
    return Array.isArray(stored) ? (stored.filter(Array.isArray) as Seats) : [];
  } catch {
    return [];
  }
}

/** The token of this device's seat in one meeting on one server. Without storage, a return is a new arrival. */
export function seatTokenOf(server: string, code: string, purpose?: Purpose) {
  const place = purpose === 'projector' ? `${server} ${code} ${purpose}` : `${server} ${code}`;
  return {
    read: async () => (await load()).find(([known]) => known === place)?.[1],
    async write(token: string): Promise<void> {
      const seats = [[place, token], ...(await load()).filter(([known]) => known !== place)];
      try {
        await secureStorage.setItem(KEY, JSON.stringify(seats.slice(0, MAX_SEATS)));
      } catch {
        // The meeting matters more than remembering it.
      }
    },
  };
}
