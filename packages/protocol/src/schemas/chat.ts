import { z } from 'zod';
import { fitsMessage, messageText } from '../chat.ts';
import { LENGTHS } from '../limits.ts';
import { id, instant, languageCode, text } from './fields.ts';

export const chatMessage = z.object({
  /** Made by the sender's device, so that a repeat can be recognised. It is unique for one sender only. */
  id,
  meetingId: id,
  senderParticipantId: id,
  text: z.string(),
  /** Absent when the text has no words in any of the meeting's languages. */
  language: languageCode.optional(),
  /** For programs: Chinese that was typed in Traditional characters, in Simplified ones. People are shown `text`. */
  simplified: z.string().optional(),
  sentAt: instant,
  /** The server knows only `sent`. */
  status: z.enum(['pending', 'sent', 'failed']),
  /** Its place in the one order that everyone sees. */
  position: z.int(),
  translations: z.partialRecord(languageCode, z.string()),
});

/** Messages that were added or translated after a cursor, in the order of their last change. */
export const chatPage = z.object({ messages: z.array(chatMessage), cursor: z.int(), more: z.boolean() });

export const chatSend = z.object({
  id,
  text: text(LENGTHS.chatMessage, messageText).refine(fitsMessage, 'Must fit in one message'),
});
