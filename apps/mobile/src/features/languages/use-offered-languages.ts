import { LANGUAGE_CODES, type LanguageCode } from '@mvm/protocol';
import { useQuery } from '@tanstack/react-query';
import { request } from '@/services/api';
import { useServer } from '@/state/server';

/** Those that a server's translators declare, and any that are `alreadyThere`. All of them, while it can't be asked. */
export function useOfferedLanguages(alreadyThere: readonly LanguageCode[] = [], origin?: string): LanguageCode[] {
  const own = useServer();
  const server = origin ?? own;
  const { data } = useQuery({
    queryKey: ['languages', server],
    queryFn: ({ signal }) => request('listLanguages', { server, signal }),
  });
  return LANGUAGE_CODES.filter((code) => !data || data.languages.includes(code) || alreadyThere.includes(code));
}
