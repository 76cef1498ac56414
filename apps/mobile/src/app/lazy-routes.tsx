import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from '@/components/error-boundary';
import { Screen, Spinner } from '@/components/ui';
import { useGoBack } from '@/hooks';
import { loadCall, loadedScreens, type LazyScreens } from './lazy-call';
import type { Routes, ScreenProps } from './navigation/routes';

type Draw = (screens: LazyScreens) => ReactNode;

function lazyScreen(): ComponentType<{ draw: Draw }> {
  const drawing =
    (screens: LazyScreens) =>
    ({ draw }: { draw: Draw }) =>
      draw(screens);
  const loaded = loadedScreens();
  return loaded ? drawing(loaded) : lazy(async () => ({ default: drawing(await loadCall()) }));
}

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

function lazyRoute<Name extends keyof Routes>(draw: (screens: LazyScreens, props: ScreenProps<Name>) => ReactNode) {
  return function LazyRoute(props: ScreenProps<Name>) {
    return <WithCallCode>{(screens) => draw(screens, props)}</WithCallCode>;
  };
}

export const ChangePasswordRoute = lazyRoute<'ChangePassword'>(({ ChangePasswordScreen }) => <ChangePasswordScreen />);
export const DeleteAccountRoute = lazyRoute<'DeleteAccount'>(({ DeleteAccountScreen }) => <DeleteAccountScreen />);
export const CreateMeetingRoute = lazyRoute<'CreateMeeting'>(({ CreateMeetingScreen }, props) => (
  <CreateMeetingScreen {...props} />
));
export const EditMeetingRoute = lazyRoute<'EditMeeting'>(({ EditMeetingScreen }, props) => (
  <EditMeetingScreen {...props} />
));
export const MeetingDetailRoute = lazyRoute<'MeetingDetail'>(({ MeetingDetailScreen }, props) => (
  <MeetingDetailScreen {...props} />
));
export const MeetAgainRoute = lazyRoute<'MeetAgain'>(({ MeetAgainScreen }, props) => <MeetAgainScreen {...props} />);
export const RequestLanguageRoute = lazyRoute<'RequestLanguage'>(({ RequestLanguageScreen }) => (
  <RequestLanguageScreen />
));
export const TermsRoute = lazyRoute<'Terms'>(({ TermsScreen }, { route }) => (
  <TermsScreen meetingId={route.params.id} />
));
export const RecordsRoute = lazyRoute<'Records'>(({ RecordsScreen }, { route: { params } }) => (
  <RecordsScreen meetingId={params.id} kind={params.kind} />
));
