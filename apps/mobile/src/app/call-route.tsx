import { Suspense, useEffect, useState } from 'react';
import { ErrorBoundary } from '@/components/error-boundary';
import { Screen, Spinner } from '@/components/ui';
import { useGoBack } from '@/hooks';
import { setCallEntry, useCallEntry } from '@/state/call-entry';
import { callComponent } from './lazy-call';
import type { ScreenProps } from './navigation/routes';

export function CallRoute({ route, navigation }: ScreenProps<'Call'>) {
  const { code } = route.params;
  const goBack = useGoBack();
  // Read once, so that clearing it on the way out doesn't send the person to Join.
  const [entry] = useState(() => {
    const stored = useCallEntry.getState().entry;
    return stored?.preview.code === code ? stored : undefined;
  });
  const [Call, setCall] = useState(callComponent);

  useEffect(() => {
    if (!entry) navigation.replace('JoinLink', { code });
  }, [code, entry, navigation]);

  if (!entry) return null;

  const exit = () => {
    setCallEntry(undefined);
    navigation.popTo('Home');
  };
  const loading = (
    <Screen onBack={goBack}>
      <Spinner />
    </Screen>
  );

  return (
    <ErrorBoundary onBack={goBack} onRetry={() => setCall(callComponent)}>
      <Suspense fallback={loading}>
        <Call entry={entry} onExit={exit} onBack={goBack} />
      </Suspense>
    </ErrorBoundary>
  );
}
