import { useFormikContext } from 'formik';
import { FormError } from '@/components/form';
import { useAskSignIn } from '@/features/accounts/use-ask-sign-in';

/** A host whose session has run out can sign in and come back to the form as they left it. */
export function HostFormError() {
  const { setStatus } = useFormikContext();
  const signIn = useAskSignIn(() => setStatus(undefined));
  return <FormError remedies={{ unauthorized: signIn }} />;
}
