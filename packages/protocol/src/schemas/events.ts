import { z } from 'zod';
import { LENGTHS, MAX_MEETING_LANGUAGES } from '../limits.ts';
import { chatSend } from './chat.ts';
import { id, languageTag, text } from './fields.ts';
import { presentedFile } from './files.ts';
import { noteSave } from './note.ts';

/** Socket.IO's `auth`: the token from joining. */
export const handshake = z.object({ token: z.string().min(1).max(128) });

/** The payload of each event that a client may send. */
export const EVENT_SCHEMAS = {
  /** One's own state. */
  'participant.update': z
    .object({
      micOn: z.boolean(),
      camOn: z.boolean(),
      captionLanguage: languageTag,
      alsoReads: z.array(languageTag).max(MAX_MEETING_LANGUAGES),
    })
    .partial(),
  'participant.leave': z.object({}),
  /** Host only. */
  'participant.admit': z.object({ participantId: id }),
  /** Host only. It also declines someone who is waiting. */
  'participant.remove': z.object({ participantId: id }),
  /** Host only. Allows someone who was declined or removed back. They then join without waiting. */
  'participant.restore': z.object({ participantId: id }),
  /** Host only. Without an id, everyone else is muted. */
  'participant.mute': z.object({ participantId: id.optional() }),
  /** One's own. Raising it again keeps its place in the queue. */
  'hand.set': z.object({ raised: z.boolean() }),
  /** Host only. Without an id, every hand is lowered. */
  'hand.lower': z.object({ participantId: id.optional() }),
  /** Host only. Keeps everyone but the host and the presenter from unmuting, or ends that. */
  'listeners.mute': z.object({ muted: z.boolean() }),
  /** Host only. Makes an exception to that for one person and lowers their hand, or takes it back. */
  'listeners.allow': z.object({ participantId: id, allowed: z.boolean() }),
  /** Asks the host for a caption language that the meeting lacks, in place of any asked before. Null takes it back. */
  'language.ask': z.object({ language: languageTag.nullable() }),
  /** Host only. Those who asked for it are moved to it. */
  'language.add': z.object({ language: languageTag }),
  /** Host only. Nobody can ask for it again in this meeting, though the host may still add it. */
  'language.decline': z.object({ language: languageTag }),
  /** Host only. */
  'presenter.set': z.object({ participantId: id }),
  /** Presenter only. Puts a shared file on everyone's stage, or takes it off. */
  'presenter.show': z.object({ file: presentedFile.nullable() }),
  'chat.send': chatSend,
  'note.save': noteSave,
  /** Replaces the words of one's own final line. It is marked, and translated again. */
  'caption.correct': z.object({
    lineId: id,
    text: text(LENGTHS.correction),
    /** How many of the line's `additions` were in the words that were edited. Later ones become lines of their own. */
    additionsSeen: z.int().min(0).optional(),
  }),
  /** Takes one's own final line back, for good. */
  'caption.withdraw': z.object({ lineId: id }),
};
