import * as Linking from 'expo-linking';
import { toAppLink } from '@/features/joining/app-link';

/** Links that open the app, whether it was running or not. */
export const incomingLinks = {
  async getInitialURL(): Promise<string | null> {
    const url = await Linking.getInitialURL();
    return url && toAppLink(url);
  },
  subscribe(listener: (url: string) => void): () => void {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(toAppLink(url)));
    return () => subscription.remove();
  },
};
