import { DEFAULT_SERVER } from '@/config/default-server';
import { usePreferences } from './preferences';

export const currentServer = (): string | undefined => usePreferences.getState().server ?? DEFAULT_SERVER;
export const useServer = (): string | undefined => usePreferences(({ server }) => server) ?? DEFAULT_SERVER;
