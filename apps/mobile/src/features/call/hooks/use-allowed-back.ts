import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { request } from '@/services/api';
import { seatTokensOf } from '../services/seat-tokens';
import { useCallSession } from './use-call';

const ASK_EVERY_MS = 3000;

/** Whether the host has allowed back this person, whom they declined or removed. Such a person has no connection to be told by. */
export function useAllowedBack(): boolean {
  const { server, preview } = useCallSession().entry;
  const { data } = useQuery({
    // An answer holds for one showing of the screen, as a second removal may follow.
    queryKey: ['standing', useId()],
    queryFn: async () =>
      request('checkSeats', { server, body: { seatTokens: await seatTokensOf(server, preview.code) } }),
    refetchInterval: ({ state }) => state.data?.standing !== 'gone' && ASK_EVERY_MS,
    retry: false,
    gcTime: 0,
  });
  return data?.standing === 'allowed';
}
