import { useCall } from './use-call';

export const useRaisedHands = (): number =>
  useCall(({ participants }) => participants.filter(({ handRaisedAt }) => handRaisedAt).length);
