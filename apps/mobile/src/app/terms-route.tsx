import { lazy, Suspense, useState } from 'react';
import { ErrorBoundary } from '@/components/error-boundary';
import { Screen, Spinner } from '@/components/ui';
import { useGoBack } from '@/hooks';
import type { ScreenProps } from './navigation/routes';

/** It travels with the call's code: Metro would move whatever a chunk of its own shared with that into the first page. */
const termsComponent = () => lazy(async () => ({ default: (await import('@/app/call')).TermsScreen }));

export function TermsRoute({ route }: ScreenProps<'Terms'>) {
  const goBack = useGoBack();
  const [Terms, setTerms] = useState(termsComponent);
  const loading = (
    <Screen onBack={goBack}>
      <Spinner />
    </Screen>
  );
  return (
    <ErrorBoundary onBack={goBack} onRetry={() => setTerms(termsComponent)}>
      <Suspense fallback={loading}>
        <Terms meetingId={route.params.id} />
      </Suspense>
    </ErrorBoundary>
  );
}
