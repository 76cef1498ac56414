import type { PresentedFile } from '@mvm/protocol';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useErrorText } from '@/hooks';
import { PageTurner } from '../page-turner';

export interface PageTurning {
  page: number;
  turn: (by: number, pages: number) => void;
  stop: () => void;
}

/** For one file, as long as it is presented. */
export function usePageTurning({ fileId, page }: PresentedFile): PageTurning {
  const { call } = useCallSession();
  const errorText = useErrorText();
  const [turner] = useState(() => new PageTurner({ fileId, page }, (file) => call.ask('presenter.show', { file })));
  useEffect(() => turner.follow({ fileId, page }), [turner, fileId, page]);
  const fail = (error: unknown) => showToast(errorText(error));
  return {
    page: useStore(turner.store),
    turn: (by, pages) => void turner.turn(by, pages).catch(fail),
    stop: () => void turner.stop().catch(fail),
  };
}
