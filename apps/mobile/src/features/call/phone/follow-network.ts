import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Call } from '../state/call';

/** Connections made on Wi-Fi go silent on mobile data, and LiveKit's own timeout is long, so they are made anew. */
export function followNetwork(call: Call): () => void {
  let last: NetworkState['type'];
  const note = ({ type, isConnected }: NetworkState) => {
    if (!isConnected) return;
    if (last && type !== last) call.reconnect();
    last = type;
  };
  getNetworkStateAsync().then(
    (state) => last ?? note(state),
    () => undefined,
  );
  const subscription = addNetworkStateListener(note);
  return () => subscription.remove();
}
