import { EMPTY_MEETING_MS } from '@mvm/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';

const start = testServers();
const GUESTS = ['ana', 'ben', 'chie'];

/** The spec's rules for one meeting, whose host is connected until they leave. Each move says whether it is allowed. */
class Model {
  state = 'scheduled';
  autoAdmit = true;
  presenter = 'host';
  status = { host: 'joined' };
  admitted = new Set(['host']);

  get isOpen() {
    return this.state === 'scheduled' || this.state === 'live';
  }

  isHere = (who) => this.isOpen && ['waiting', 'joined'].includes(this.status[who]);

  letIn(who) {
    this.status[who] = 'joined';
    this.admitted.add(who);
  }

  depart(who, status) {
    this.status[who] = status;
    if (this.presenter === who) this.presenter = 'host';
  }

  settle(changes) {
    Object.assign(this, changes);
    if (this.state !== 'live' || !this.autoAdmit) return true;
    for (const who of GUESTS) if (this.status[who] === 'waiting') this.letIn(who);
    return true;
  }

  start = () => this.isOpen && this.settle({ state: 'live' });
  end = () => ['live', 'ended'].includes(this.state) && this.settle({ state: 'ended' });
  delete = () => ['scheduled', 'ended'].includes(this.state) && this.settle({ state: 'deleted' });
  open = () => this.isOpen && this.settle({ autoAdmit: true });
  close = () => this.isOpen && this.settle({ autoAdmit: false });

  join(who) {
    if (!this.isOpen || this.status[who] === 'removed') return false;
    this.status[who] = this.admitted.has(who) ? 'joined' : 'waiting';
    return this.settle({});
  }

  leave(who) {
    if (!this.isHere(who)) return false;
    this.depart(who, 'left');
    return true;
  }

  admit(who) {
    if (!this.isHere('host') || this.state !== 'live' || !this.isHere(who)) return false;
    this.letIn(who);
    return true;
  }

  remove(who) {
    if (!this.isHere('host') || who === 'host' || !this.status[who]) return false;
    this.depart(who, 'removed');
    return this.close();
  }

  present(who) {
    if (!this.isHere('host') || this.state !== 'live' || this.status[who] !== 'joined') return false;
    return this.settle({ presenter: who });
  }

  wait() {
    const isEmpty = this.state === 'live' && !Object.values(this.status).includes('joined');
    return this.settle(isEmpty ? { state: 'ended' } : {});
  }
}

/** The same moves on a real server. */
function movesOn(mvm, meeting, token, people) {
  const route = async (name, body?) => (await mvm.call(name, { id: meeting.id, token, body })).status < 300;
  const send = async (who, name, payload?) =>
    !!people[who]?.socket.connected && (await people[who].send(name, payload)).ok;
  const order = (name) => (who) => send('host', name, { participantId: people[who]?.participant.id ?? 'nobody' });
  return {
    start: () => route('startMeeting'),
    end: () => route('endMeeting'),
    delete: () => route('deleteMeeting'),
    open: () => route('editMeeting', { autoAdmit: true }),
    close: () => route('editMeeting', { autoAdmit: false }),
    async join(who) {
      const form = who === 'host' ? { token } : { seatToken: people[who]?.token };
      const { status, body } = await mvm.tryJoin(meeting, { ...form, displayName: who });
      if (status === 200) people[who] = { ...body, ...(await mvm.connect(body)) };
      return status === 200;
    },
    leave: (who) => send(who, 'participant.leave'),
    admit: order('participant.admit'),
    remove: order('participant.remove'),
    present: order('presenter.set'),
    wait: () => mvm.clock.advance(EMPTY_MEETING_MS).then(() => true),
  };
}

async function expectAlike(mvm, asHost, model) {
  const { body: meeting } = await mvm.call('getMeeting', asHost);
  expect(meeting.state ?? 'deleted').toBe(model.state);
  if (model.state === 'deleted') return;
  expect(meeting.autoAdmit).toBe(model.autoAdmit);
  const roleOf = (who) => (who === 'host' ? 'host' : who === model.presenter ? 'presenter' : 'attendee');
  const listed = await mvm.ok('listParticipants', asHost);
  expect(listed.map(({ displayName, status, role }) => [displayName, status, role]).sort()).toEqual(
    [...model.admitted].map((who) => [who, model.status[who], roleOf(who)]).sort(),
  );
  expect(listed.find(({ id }) => id === meeting.presenterParticipantId).displayName).toBe(model.presenter);
}

const WEIGHTS = {
  join: 8,
  start: 3,
  leave: 4,
  present: 4,
  admit: 3,
  remove: 2,
  open: 2,
  close: 2,
  wait: 2,
  end: 1,
  delete: 1,
};
const move = fc.tuple(
  fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  fc.constantFrom('host', ...GUESTS),
);

test('whatever people do, in any order, a meeting follows the spec’s rules', { timeout: 300_000 }, async () => {
  const mvm = await start();
  const { token } = await mvm.signUp();
  const allowed = new Set();

  const property = fc.asyncProperty(fc.array(move, { minLength: 10, maxLength: 30 }), async (steps) => {
    const meeting = await mvm.ok('createMeeting', {
      token,
      body: { title: 'Any', languages: ['en'], autoAdmit: true },
    });
    const [model, people] = [new Model(), {}];
    const moves = movesOn(mvm, meeting, token, people);
    await moves.join('host');
    for (const [name, who] of steps) {
      const isAllowed = model[name](who);
      expect(await moves[name](who)).toBe(isAllowed);
      if (isAllowed) allowed.add(name);
      // The server closes the connection of everyone who is out.
      for (const [person, { closed }] of Object.entries(people)) if (!model.isHere(person)) await closed;
      await expectAlike(mvm, { id: meeting.id, token }, model);
    }
    for (const { socket } of Object.values(people)) socket.close();
  });
  await fc.assert(property, { seed: 8, numRuns: Number(process.env.PROPERTY_RUNS ?? 15) });
  expect([...allowed].sort()).toEqual(Object.keys(WEIGHTS).sort());
  expect(mvm.logs).toEqual([]);
});
