import { useChat } from './use-chat';

export const useUnreadCount = (): number => useChat(({ unread }) => unread);
