import { lazy, Suspense, useState, type ReactNode } from 'react';
import { ErrorBoundary } from '@/components/error-boundary';
import { Screen, Spinner } from '@/components/ui';
import { useGoBack } from '@/hooks';
import { loadCall } from './lazy-call';
import type { ScreenProps } from './navigation/routes';

type Draw = (screens: Awaited<ReturnType<typeof loadCall>>) => ReactNode;

const lazyScreen = () =>
  lazy(async () => {
    const screens = await loadCall();
    return { default: ({ draw }: { draw: Draw }) => draw(screens) };
  });

/** For a screen that travels with the call's code: Metro would move whatever the two shared into the first page. */
function WithCallCode({ children }: { children: Draw }) {
  const goBack = useGoBack();
  const [Loaded, setLoaded] = useState(lazyScreen);
  const loading = (
    <Screen onBack={goBack}>
      <Spinner />
    </Screen>
  );
  return (
    <ErrorBoundary onBack={goBack} onRetry={() => setLoaded(lazyScreen)}>
      <Suspense fallback={loading}>
        <Loaded draw={children} />
      </Suspense>
    </ErrorBoundary>
  );
}

export function TermsRoute({ route: { params } }: ScreenProps<'Terms'>) {
  return <WithCallCode>{({ TermsScreen }) => <TermsScreen meetingId={params.id} />}</WithCallCode>;
}

export function RecordsRoute({ route: { params } }: ScreenProps<'Records'>) {
  return (
    <WithCallCode>{({ RecordsScreen }) => <RecordsScreen meetingId={params.id} kind={params.kind} />}</WithCallCode>
  );
}
