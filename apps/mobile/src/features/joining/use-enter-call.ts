import { useNavigation } from '@react-navigation/native';
import { setCallEntry, type CallEntry } from '@/state/call-entry';
import { accountTokenFor } from '@/state/session';

/** Goes to the call. The account's token goes along only to its own server, where it makes the host the host. */
export function useEnterCall(): (entry: Omit<CallEntry, 'accountToken'>) => void {
  const navigation = useNavigation();
  return (entry) => {
    setCallEntry({ ...entry, accountToken: accountTokenFor(entry.server) });
    navigation.navigate('Call', { code: entry.preview.code });
  };
}
