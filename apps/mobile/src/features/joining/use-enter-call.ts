import { useNavigation } from '@react-navigation/native';
import { lendAccountToCall, setCallEntry, type CallEntry } from '@/state/call-entry';

export function useEnterCall(): (entry: Omit<CallEntry, 'accountToken'>) => void {
  const navigation = useNavigation();
  return (entry) => {
    setCallEntry(entry);
    lendAccountToCall();
    navigation.navigate('Call', { code: entry.preview.code });
  };
}
