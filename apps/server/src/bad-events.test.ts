import { once } from 'node:events';
import { ERRORS } from '@mvm/protocol';
import { EVENT_SCHEMAS } from '@mvm/protocol/schemas';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { MINUTE_MS } from './platform/clock.ts';
import { fileForm, typing } from './testing/client.ts';
import { testServers } from './testing/test-server.ts';

const start = testServers();
const RUNS = Number(process.env.PROPERTY_RUNS ?? 15);

const anything = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
  fc.uint8Array(),
  fc.constantFrom('\ud800', '\0', '__proto__', 'constructor', -1, 0, 1, 2, 0.5, 2 ** 53, 1e308, 'x'.repeat(10_000)),
);

/** A good value, with any of its parts swapped for anything or left out. */
function spoilt(good) {
  const inside =
    typeof good !== 'object'
      ? fc.constant(good)
      : Array.isArray(good)
        ? fc.tuple(...good.map(spoilt))
        : fc.record(Object.fromEntries(Object.entries(good).map(([key, part]) => [key, spoilt(part)])));
  return fc.oneof({ arbitrary: inside, weight: 12 }, { arbitrary: anything, weight: 2 }, fc.constant(undefined));
}

test(
  'any payload of any event is acknowledged, and none is a failure of the server',
  { timeout: 300_000 },
  async () => {
    const mvm = await start();
    const meeting = await mvm.meeting();
    const [host, guest, target] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting), await mvm.enter(meeting)];
    const file = await meeting.asHost('uploadFile', fileForm({ type: 'image/png' }));
    const [line, other] = ['Hello', 'Goodbye'].map((text) => mvm.captioner.say(host.participant, text));
    const participantId = target.participant.id;
    const steps = [typing('Hi'), { stepType: 'addMark', from: 1, to: 2, mark: { type: 'bold' } }];
    const good = {
      'participant.update': { micOn: true, camOn: false, captionLanguage: 'ja' },
      'participant.leave': {},
      'participant.admit': { participantId },
      'participant.remove': { participantId },
      'participant.restore': { participantId },
      'participant.mute': { participantId },
      'hand.set': { raised: true },
      'hand.lower': { participantId: guest.participant.id },
      'listeners.mute': { muted: true },
      'listeners.allow': { participantId: guest.participant.id, allowed: true },
      'language.ask': { language: 'pt' },
      'language.add': { language: 'pt' },
      'language.decline': { language: 'vi' },
      'presenter.set': { participantId: host.participant.id },
      'presenter.show': { file: { fileId: file.id, page: 1 } },
      'chat.send': { id: 'a', text: 'Hello 你好' },
      'note.save': { version: 0, clientId: 'a', steps },
      'caption.correct': { lineId: line.id, text: 'Hi' },
      'caption.withdraw': { lineId: other.id },
    };

    for (const name of Object.keys(EVENT_SCHEMAS)) {
      const answers = new Set();
      const property = fc.asyncProperty(spoilt(good[name]), fc.nat(3), fc.uuid(), async (payload, who, id) => {
        const sender = name === 'participant.leave' ? await mvm.connect(guest) : who === 0 ? guest : host;
        // Or every one after the first would be turned away as a repeat.
        if (payload?.version === 0) payload = { ...payload, version: (await meeting.asHost('getNote')).version };
        if (payload?.id === 'a') payload = { ...payload, id };
        const { ok, code } = await sender.send(name, payload);
        expect(ok || ERRORS[code].status < 500).toBe(true);
        answers.add(code ?? 'ok');
        if (answers.has('rate_limited')) await mvm.clock.advance(MINUTE_MS).then(() => answers.delete('rate_limited'));
      });
      await fc.assert(property, { seed: 8, numRuns: 3 * RUNS });
      expect(answers, name).toContain('ok');
      if (name === 'participant.leave') Object.assign(guest, await mvm.connect(guest));
    }
    expect(mvm.logs).toEqual([]);
  },
);

test('a broken frame costs no more than its own connection', { timeout: 300_000 }, async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const [bystander, { token }] = [await mvm.enter(meeting), await mvm.join(meeting)];
  const deep = '['.repeat(50_000) + ']'.repeat(50_000);
  const head = fc.constantFrom('', '0', '2', '40', '41', '42', '421', '43', '44', '451-', '4599999999-', '42/other,');
  const body = fc.oneof(
    fc.json(),
    fc.string(),
    fc.constantFrom(
      '[]',
      '[{"toString":1}]',
      '["error"]',
      '["disconnect"]',
      '["chat.send",{"_placeholder":true,"num":"splice"}]',
      '["chat.send",{"_placeholder":true,"num":0}]',
      `["chat.send",${deep}]`,
      `["note.save",{"version":0,"clientId":"a","steps":[${deep}]}]`,
      `{"token":${deep}}`,
      JSON.stringify({ token }),
      'x'.repeat(400_000),
    ),
  );
  const frame = fc.oneof(
    { arbitrary: fc.tuple(head, body).map((parts) => parts.join('')), weight: 5 },
    fc.uint8Array(),
  );

  const property = fc.asyncProperty(
    fc.boolean(),
    fc.array(frame, { minLength: 1, maxLength: 3 }),
    async (seated, frames) => {
      const socket = new WebSocket(`${mvm.url}/socket.io/?EIO=4&transport=websocket`).on('error', () => {});
      onTestFinished(() => socket.terminate());
      const closed = new Promise((resolve) => socket.once('close', resolve));
      await once(socket, 'message');
      if (seated) socket.send(`40${JSON.stringify({ token })}`);
      if (seated) await once(socket, 'message');
      for (const each of frames) socket.send(each);
      socket.close();
      await closed;
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 7 * RUNS });
  expect(await bystander.send('chat.send', { id: 'last', text: 'Still here' })).toEqual({ ok: true });
  expect(mvm.logs).toEqual([]);
});
