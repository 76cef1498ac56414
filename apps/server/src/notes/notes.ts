import { mayContribute, type NoteSave, type Participant, Refusal, type SharedNote } from '@mvm/protocol';
import { jsonBytes, workOfBytes } from '@mvm/protocol/note';
import type { Meetings } from '../meetings/meetings.ts';
import { requireLive } from '../meetings/rules.ts';
import type { Api } from '../platform/api.ts';
import { timestamp } from '../platform/clock.ts';
import type { Platform } from '../platform/platform.ts';
import { AUDIENCE, seatRoom, type Sockets } from '../platform/realtime/sockets.ts';
import { Desk } from './desk.ts';
import { NoteStore } from './store.ts';

/** Steps are read, parsed and written out again, which takes several times what the note's own bytes do. */
const workOfSteps = (steps: unknown[]) => 10 * workOfBytes(jsonBytes(steps));

interface Parts {
  io: Sockets;
  meetings: Meetings;
}

/** The server puts everyone's steps in one order. Whoever is behind rebases their own, and saves again. */
export function addNotes({ bus, db, clock, storage }: Platform, { route, event }: Api, { io, meetings }: Parts): void {
  const store = new NoteStore(db);
  const desks = new Map<string, Desk>();
  function clear(meetingId: string): void {
    desks.delete(meetingId);
    store.forget(meetingId);
  }
  bus.onEveryServer('meeting.changed', ({ id, state }) => state === 'ended' && clear(id));
  bus.onEveryServer('meeting.rehearsed', ({ id }) => clear(id));
  bus.onEveryServer('meeting.deleted', ({ id }) => clear(id));
  bus.onEveryServer('note.saveTried', (meetingId, id, outcome) => desks.get(meetingId)?.queue[outcome](id));

  async function save(desk: Desk, { id, meetingId }: Participant, note: SharedNote, request: NoteSave): Promise<void> {
    await bus.publish('note.saveTried', meetingId, id, 'served');
    const accepted = desk.apply(id, note, request);
    const { contentJson, version, steps } = accepted;
    await storage.requireRoomForRecord();
    const edit = { updatedBy: id, updatedAt: timestamp(clock) };
    await store.put({ meetingId, contentJson, version, ...edit }, steps);
    desk.stored(accepted);
    desk.charge(id, workOfSteps(steps));
    io.to(AUDIENCE.joined(meetingId)).emit('note.update', { version: note.version, steps, ...edit });
  }

  async function turnBack(desk: Desk, { id }: Participant, note: SharedNote, version: number): Promise<never> {
    const { updatedBy, updatedAt } = note;
    const steps = await store.stepsAfter(note, version);
    await bus.publish('note.saveTried', note.meetingId, id, 'conflicted');
    desk.charge(id, workOfSteps(steps));
    io.to(seatRoom(id)).emit('note.conflict', { version, steps, updatedBy, updatedAt });
    throw new Refusal('note_outdated');
  }

  event('note.save', 'joined', async (sender, request) => {
    const meeting = await meetings.get(sender.meetingId);
    requireLive(meeting);
    if (!mayContribute(meeting, sender)) throw new Refusal('presenters_only');
    const desk = desks.get(meeting.id) ?? new Desk(clock);
    desks.set(meeting.id, desk);
    desk.requireAllowance(sender.id);
    const note = await store.get(meeting.id);
    desk.charge(sender.id, workOfBytes(note.contentJson.length));
    const isNext = desk.queue.maySave(sender.id) && request.version >= note.version;
    await (isNext ? save(desk, sender, note, request) : turnBack(desk, sender, note, request.version));
  });

  route('getNote', async ({ caller, query: { after } }) => {
    // Someone who left may read only what came before, and the note has moved on since.
    if (caller.until) throw new Refusal('forbidden');
    const note = await store.get(caller.meetingId);
    return after === undefined ? note : { ...note, steps: await store.stepsAfter(note, after) };
  });
}
