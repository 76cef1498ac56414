import type { z } from 'zod';
import type * as schemas from './schemas/chat.ts';

export type ChatMessage = z.infer<typeof schemas.chatMessage>;
export type ChatPage = z.infer<typeof schemas.chatPage>;

export interface ChatEvents {
  /** To the sender: the message is stored. A repeat is answered with the same message. */
  'chat.ack': (message: ChatMessage) => void;
  /** To everyone, and again under the same id as translations arrive. */
  'chat.message': (message: ChatMessage, cursor: number) => void;
}
