import { useNetworkState } from 'expo-network';

/** Whether the device has a network. The internet may still be out of reach, which a server on the LAN doesn't mind. */
export const useOnline = (): boolean => useNetworkState().isConnected !== false;
