import { z } from 'zod';
import { id, languageTag } from './fields.ts';

/** Socket.IO's `auth`: the token from joining. */
export const handshake = z.object({ token: z.string().min(1).max(128) });

/** The payload of each event that a client may send. */
export const EVENT_SCHEMAS = {
  /** One's own state. */
  'participant.update': z.object({ micOn: z.boolean(), camOn: z.boolean(), captionLanguage: languageTag }).partial(),
  'participant.leave': z.object({}),
  /** Host only. */
  'participant.admit': z.object({ participantId: id }),
  /** Host only. It also declines someone who is waiting. */
  'participant.remove': z.object({ participantId: id }),
};
