import type { LanguageCode } from '@mvm/protocol';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { asHost } from '@/features/accounts';
import { useOnline } from '@/hooks';
import { request } from '@/services/api';
import { useSession } from '@/state/session';

/** A download may fail, or a later try succeed, while the form is open. */
const REFRESH_MS = 5000;

/** With no `from`, none of the other languages is translated into `to`. */
interface Direction {
  from?: LanguageCode;
  to: LanguageCode;
}

/** What the server can't translate between these languages for now. Empty if it can't be asked. */
export function useUntranslated(languages: LanguageCode[]): Direction[] {
  const server = useSession()?.server;
  const online = useOnline();
  const focused = useIsFocused();
  const { data } = useQuery({
    queryKey: ['untranslated', server, languages],
    queryFn: ({ signal }) => asHost((access) => request('checkLanguages', { ...access, body: { languages }, signal })),
    enabled: languages.length > 1 && server !== undefined && online && focused,
    refetchInterval: REFRESH_MS,
    // So that the form doesn't jump at each tap.
    placeholderData: keepPreviousData,
  });

  return languages.flatMap((to): Direction[] => {
    const pairs = data?.untranslated.filter((pair) => pair.to === to && languages.includes(pair.from)) ?? [];
    return pairs.length > 1 && pairs.length === languages.length - 1 ? [{ to }] : pairs;
  });
}
