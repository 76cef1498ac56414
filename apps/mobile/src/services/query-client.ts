import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { deviceStorage } from './storage';

// A request fails at once and says so: pausing or retrying unseen would break the promise of an answer in 15 s.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** Only queries marked `meta: { persist: true }` are written to the device, even after a failed refresh. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: deviceStorage, key: 'mvm.cache', throttleTime: 0 }),
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined },
};
