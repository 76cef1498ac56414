import { mayContribute, type NoteSave, type Participant, Refusal, type SharedNote } from '@mvm/protocol';
import { type Accepted, applySave, jsonBytes, parseNote } from '@mvm/protocol/note';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import { timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, seatRoom, type Sockets } from '../platform/realtime/sockets.ts';
import { NoteStore } from './store.ts';

/** Every step is kept, for whoever is offline. Past this much, large ones are refused, lest they fill the disk. */
export const MAX_HISTORY_LENGTH = 16 * 1024 * 1024;
const LARGE_SAVE_BYTES = 16 * 1024;

interface Parts {
  io: Sockets;
  meetings: Meetings;
}

/** The server puts everyone's steps in one order. Whoever is behind rebases their own, and saves again. */
export function addNotes({ bus, db, clock }: Platform, { route, event }: Api, { io, meetings }: Parts): void {
  const store = new NoteStore(db);
  // By meeting. Parsing and checking a large note anew would take most of the time of each keystroke.
  const lastSaves = new Map<string, Accepted>();
  bus.on('meeting.changed', ({ id, state }) => state === 'ended' && lastSaves.delete(id));
  bus.on('meeting.deleted', ({ id }) => lastSaves.delete(id));

  async function save({ id, meetingId }: Participant, note: SharedNote, request: NoteSave): Promise<void> {
    const last = lastSaves.get(meetingId);
    const doc = last?.version === note.version ? last.doc : parseNote(note.contentJson);
    const accepted = applySave({ doc, version: note.version }, request);
    const { contentJson, version, steps } = accepted;
    if (jsonBytes(steps) > LARGE_SAVE_BYTES && (await store.historyLength(meetingId)) > MAX_HISTORY_LENGTH) {
      throw new Refusal('note_too_large');
    }
    const edit = { updatedBy: id, updatedAt: timestamp(clock) };
    await store.put({ meetingId, contentJson, version, ...edit }, steps);
    lastSaves.set(meetingId, accepted);
    io.to(AUDIENCE.joined(meetingId)).emit('note.update', { version: note.version, steps, ...edit });
  }

  async function sendMissed({ id }: Participant, note: SharedNote, version: number): Promise<void> {
    const { updatedBy, updatedAt } = note;
    const steps = await store.stepsAfter(note, version);
    io.to(seatRoom(id)).emit('note.conflict', { version, steps, updatedBy, updatedAt });
  }

  event('note.save', 'joined', async (sender, request) => {
    const meeting = await meetings.get(sender.meetingId);
    requireLive(meeting);
    if (!mayContribute(meeting, sender)) throw new Refusal('presenters_only');
    const note = await store.get(meeting.id);
    await save(sender, note, request).catch(async (error: unknown) => {
      if (error instanceof Refusal && error.code === 'note_outdated') await sendMissed(sender, note, request.version);
      throw error;
    });
  });

  route('getNote', async ({ caller, query: { after } }) => {
    // Someone who left may read only what came before, and the note has moved on since.
    if (caller.until) throw new Refusal('forbidden');
    const note = await store.get(caller.meetingId);
    return after === undefined ? note : { ...note, steps: await store.stepsAfter(note, after) };
  });
}
