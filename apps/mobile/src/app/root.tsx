import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/error-boundary';
import { ToastHost } from '@/components/ui';
import '@/config/global.css';
import { useTheme } from '@/hooks';
import { useStartup } from '@/hooks/use-startup';
import { useSystemChrome } from '@/hooks/use-system-chrome';
import { persistOptions, queryClient } from '@/services/query-client';
import { Navigator } from './navigation/navigator';

export function Root() {
  const ready = useStartup();
  const { scheme } = useTheme();
  useSystemChrome();

  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary>{ready && <Navigator />}</ErrorBoundary>
        <ToastHost />
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
