import { seatOf } from '../state/call-state';
import { useAction } from './use-action';
import { useCall, useCallSession } from './use-call';

/** One's own hand. The server keeps it, since the host may lower it too. */
export function useHand(): { isRaised: boolean; toggle: () => void } {
  const { call } = useCallSession();
  const isRaised = useCall(({ phase }) => seatOf(phase)?.self.handRaisedAt !== undefined);
  const { run } = useAction(() => call.ask('hand.set', { raised: !isRaised }));
  return { isRaised, toggle: run };
}
