import * as Linking from 'expo-linking';
import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import { toAppLink } from '@/features/joining/app-link';
import { navigationRef } from './navigation-ref';

/** Links that open the app, whether it was running or not. */
export const incomingLinks = {
  async getInitialURL(): Promise<string | null> {
    const url = await Linking.getInitialURL();
    return url && toAppLink(url);
  },
  subscribe(listener: (url: string) => void): () => void {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Following it would open a second call over one whose microphone is still on.
      if (navigationRef.getCurrentRoute()?.name === 'Call') showToast(i18n.t('join.leaveFirst'));
      else listener(toAppLink(url));
    });
    return () => subscription.remove();
  },
};
