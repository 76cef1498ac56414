import { useNavigation } from '@react-navigation/native';
import { setCallEntry, type CallEntry } from '@/state/call-entry';
import { accountTokenFor } from '@/state/session';

/** Goes to the call. The account's token goes along only to its own server, where it makes the host the host. */
export function useEnterCall(): (entry: Omit<CallEntry, 'accountToken'>) => void {
  const navigation = useNavigation();
  return (entry) => {
    // A projector is often a second window of the host's own browser, and must not take their seat.
    setCallEntry({ ...entry, accountToken: entry.purpose === 'projector' ? undefined : accountTokenFor(entry.server) });
    navigation.navigate('Call', { code: entry.preview.code });
  };
}
