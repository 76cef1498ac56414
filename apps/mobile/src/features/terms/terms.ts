import type { RouteBody } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { asHost } from '@/features/accounts';
import { request } from '@/services/api';

/** Fetched once for each visit, so that the form never starts from an older list or changes while it is edited. */
export const useTerms = (id: string) =>
  useQuery({
    queryKey: ['terms', id],
    queryFn: ({ signal }) => asHost((access) => request('getTerms', { ...access, params: { id }, signal })),
    staleTime: Infinity,
    gcTime: 0,
  });

export const saveTerms = (id: string, body: RouteBody<'setTerms'>) =>
  asHost((access) => request('setTerms', { ...access, params: { id }, body }));
