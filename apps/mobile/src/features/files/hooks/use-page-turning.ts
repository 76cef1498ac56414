import type { PresentedFile } from '@mvm/protocol';
import { useState } from 'react';
import { showToast } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useErrorText } from '@/hooks';
import { oneAtATime } from '@/services/native/in-turn';

export interface PageTurning {
  page: number;
  turnTo: (page: number) => void;
  stop: () => void;
}

/** The presenter's page runs ahead of the server's, so that a tap counts from the last tap and not the last answer. */
export function usePageTurning({ fileId, page: shown }: PresentedFile): PageTurning {
  const { call } = useCallSession();
  const errorText = useErrorText();
  // The server might otherwise finish two requests in the wrong order.
  const [inTurn] = useState(oneAtATime);
  const [asked, setAsked] = useState<{ page: number; isAnswered?: boolean }>();
  if (asked?.isAnswered && asked.page === shown) setAsked(undefined);

  const show = (file: PresentedFile | null) => inTurn(() => call.ask('presenter.show', { file }));
  const fail = (error: unknown) => {
    setAsked(undefined);
    showToast(errorText(error));
  };

  return {
    page: asked?.page ?? shown,
    turnTo(page) {
      const turn = { page };
      setAsked(turn);
      show({ fileId, page }).then(() => setAsked((last) => (last === turn ? { page, isAnswered: true } : last)), fail);
    },
    stop: () => void show(null).catch(fail),
  };
}
