import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '@/components/ui';
import { useCallSession } from './use-call';

/** Tells the person, once, of what happened without their asking, and of a share that failed. */
export function useNotices(): void {
  const { t } = useTranslation('call');
  const { notices, screen } = useCallSession();
  const { notice } = useStore(notices);

  useEffect(() => {
    if (!notice) return;
    showToast(t(`notice.${notice}`));
    notices.setState({ notice: undefined });
  }, [notice, notices, t]);

  useEffect(
    () =>
      screen.store.subscribe((share) => {
        if (share.status === 'failed')
          showToast(t(share.problem === 'unsupported' ? 'screen.unsupported' : 'screen.failed'));
      }),
    [screen, t],
  );
}
