import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui';
import { asHost } from '@/features/accounts';
import { useErrorText } from '@/hooks';
import { failureCode, request } from '@/services/api';

/** Checks the session first, so that nobody fills in a form only to be asked to sign in. */
export function useNewMeeting() {
  const navigation = useNavigation();
  const errorText = useErrorText();
  return useMutation({
    mutationFn: () => asHost((access) => request('me', access)),
    onSuccess: () => navigation.navigate('CreateMeeting'),
    onError: (error) => {
      if (failureCode(error) === 'unauthorized') navigation.navigate('SignIn', { next: 'create' });
      else showToast(errorText(error));
    },
  });
}
