import { withStatus } from '../state/roster';
import { useAction } from './use-action';
import { useCall, useCallSession } from './use-call';

/** Those who wait to be admitted. The server names them to the host alone. */
export function useWaitingList() {
  const { call } = useCallSession();
  const roster = useCall(({ participants }) => participants);
  const waiting = withStatus(roster, 'waiting');
  const admitAll = useAction(() =>
    Promise.all(waiting.map(({ id }) => call.ask('participant.admit', { participantId: id }))),
  );
  return { waiting, admitAll };
}
