import type { z } from 'zod';
import { LENGTHS } from './limits.ts';
import type * as schemas from './schemas/chat.ts';
import { fitsLength, singleLine } from './text.ts';

export type ChatMessage = z.infer<typeof schemas.chatMessage>;
export type ChatPage = z.infer<typeof schemas.chatPage>;

export interface ChatEvents {
  /** To the sender: the message is stored. A repeat is answered with the same message. */
  'chat.ack': (message: ChatMessage) => void;
  /** To everyone, and again under the same id as translations arrive. */
  'chat.message': (message: ChatMessage, cursor: number) => void;
}

/** A character can carry any number of combining marks, so bytes are limited too. Only piles of marks come near. */
const MAX_MESSAGE_BYTES = 60_000;

/** What is sent of typed text. It keeps its lines, and is empty if nothing in it would show. */
export const messageText = (typed: string): string => (singleLine(typed) === '' ? '' : typed.trim());

export const fitsMessage = (text: string): boolean =>
  fitsLength(text, LENGTHS.chatMessage) && new TextEncoder().encode(JSON.stringify(text)).length <= MAX_MESSAGE_BYTES;
