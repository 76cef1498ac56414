import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CaptionState } from '@/features/captions/caption-log';
import type { CallSession } from '../call-session';
import type { DevicesState } from '../media/devices';
import type { MediaState } from '../media/media-room';
import type { CallState } from '../state/call-state';
import { namesOf } from '../state/roster';

export const CallContext = createContext<CallSession | undefined>(undefined);

export function useCallSession(): CallSession {
  const session = use(CallContext);
  if (!session) throw new Error('This component belongs inside a call');
  return session;
}

export const useCall = <Value>(select: (state: CallState) => Value): Value =>
  useStore(useCallSession().call.store, select);

export const useCaptions = <Value>(select: (state: CaptionState) => Value): Value =>
  useStore(useCallSession().call.captions.store, select);

export const useDevices = <Value>(select: (state: DevicesState) => Value): Value =>
  useStore(useCallSession().devices.store, select);

export const useMedia = <Value>(select: (state: MediaState) => Value): Value =>
  useStore(useCallSession().media.store, select);

export const useSharing = (): boolean => useStore(useCallSession().screen.store, ({ status }) => status === 'on');

/** A participant's name, told apart from any namesake's. */
export function useName(participantId: string | undefined): string {
  const { t } = useTranslation('call');
  return useCall(({ participants }) => namesOf(participants).get(participantId ?? '')) ?? t('people.unknown');
}
