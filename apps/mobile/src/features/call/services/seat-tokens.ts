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

/** Names a seat on this device. A projector has one of its own. */
export const placeOf = (server: string, code: string, purpose?: Purpose): string =>
  purpose === 'projector' ? `${server} ${code} ${purpose}` : `${server} ${code}`;

/** The tokens of all this device's seats under one link. */
export async function seatTokensOf(server: string, code: string): Promise<string[]> {
  const places = [placeOf(server, code), placeOf(server, code, 'projector')];
  return (await load()).filter(([place]) => places.includes(place)).map(([, token]) => token);
}

/** The token of this device's seat in one meeting on one server. Without storage, a return is a new arrival. */
export function seatTokenOf(server: string, code: string, purpose?: Purpose) {
  const place = placeOf(server, code, purpose);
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
