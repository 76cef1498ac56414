import { Banner } from '@/components/ui';
import { useAskSignIn } from '@/features/accounts/use-ask-sign-in';
import { useErrorText } from '@/hooks';
import { failureCode } from '@/services/api';

/** Why a request failed, with Sign in if that is the remedy. `onSignIn` clears the failure, or closes its dialog. */
export function FailureBanner({ error, onSignIn }: { error: unknown; onSignIn?: () => void }) {
  const errorText = useErrorText();
  const signIn = useAskSignIn(onSignIn);
  if (!error) return null;
  const action = failureCode(error) === 'unauthorized' ? signIn : undefined;
  return <Banner status="error" message={errorText(error)} action={action} />;
}
