import * as Linking from 'expo-linking';
import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import { toAppLink } from '@/features/joining/app-link';
import { navigationRef } from './navigation-ref';

/** Another screen, such as Names and terms, may lie over the call. */
const inCall = () =>
  navigationRef.isReady() && navigationRef.getRootState()?.routes.some(({ name }) => name === 'Call');

/** Links that open the app, whether it was running or not. */
export const incomingLinks = {
  async getInitialURL(): Promise<string | null> {
    const url = await Linking.getInitialURL();
    return url && toAppLink(url);
  },
  subscribe(listener: (url: string) => void): () => void {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Following it would open a second call over one whose microphone is still on.
      if (inCall()) showToast(i18n.t('join.leaveFirst'));
      else listener(toAppLink(url));
    });
    return () => subscription.remove();
  },
};
