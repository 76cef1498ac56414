import { queryOptions, skipToken } from '@tanstack/react-query';
import { request } from '@/services/api';
import type { Destination } from './destination';

/** Long enough to type a name, so that Continue needn't ask the server again. */
const PREVIEW_FRESH_MS = 20_000;

export const previewQuery = (to: Destination) =>
  queryOptions({
    queryKey: ['preview', to],
    queryFn:
      to.kind === 'meeting'
        ? () => request('previewMeeting', { body: { code: to.code }, server: to.server })
        : skipToken,
    staleTime: PREVIEW_FRESH_MS,
    gcTime: PREVIEW_FRESH_MS,
    // A wrong code counts against the server's guessing limit each time that it is sent.
    refetchOnWindowFocus: false,
    retryOnMount: false,
  });
