import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.server;

export const DEFAULT_SERVER = typeof configured === 'string' ? configured : undefined;
export const CAN_CHANGE_SERVER: boolean = true;
