import { useStore } from 'zustand';
import { useCallSession } from '@/features/call/hooks/use-call';
import type { ChatState } from './chat';

export const useChat = <Value>(select: (state: ChatState) => Value): Value =>
  useStore(useCallSession().chat.store, select);
