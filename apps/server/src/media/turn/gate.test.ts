import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { tryPort } from '../livekit/ports.ts';
import { onlyTowards } from './frames.ts';
import { openTurnGate } from './gate.ts';

/** The example of RFC 5769, section 2.2, and its encoding there. */
const MEDIA = { ip: '192.0.2.1', port: 32853 };
const TO_MEDIA = '0012 0008 0001 a147 e112a643';
const TO_OTHER_PORT = '0012 0008 0001 a148 e112a643';
const TO_OTHER_HOST = '0012 0008 0001 a147 5e12a443';
const DATA = '0013 0003 616263 00';

const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
function stun(type, ...attributes) {
  const message = hex(`${type} 0000 2112a442 ${'07'.repeat(12)} ${attributes.join('')}`);
  message.writeUInt16BE(message.length - 20, 2);
  return message;
}
const ALLOCATE = stun('0003', '0019 0004 11000000');
const CALL = Buffer.concat([
  ALLOCATE,
  stun('0008', TO_MEDIA),
  stun('0016', DATA, TO_MEDIA),
  stun('0009', '000c 0004 40000000', TO_MEDIA),
  hex('4000 0005 0102030405 000000'),
  stun('0004'),
]);

const passed = (...chunks) => buffer(Readable.from(chunks).pipe(onlyTowards(MEDIA.ip, MEDIA.port)));

test('a call passes whole, wherever the stream is cut', async () => {
  for (let cut = 1; cut < CALL.length; cut++) {
    expect(await passed(CALL.subarray(0, cut), CALL.subarray(cut))).toEqual(CALL);
  }
});

test.each([
  ['a packet for another port', stun('0016', DATA, TO_OTHER_PORT)],
  ['a packet for another host', stun('0016', TO_OTHER_HOST, DATA)],
  ['a channel to another port', stun('0009', TO_OTHER_PORT)],
  ['a second address', stun('0016', TO_MEDIA, TO_OTHER_PORT)],
  ['a TCP connection', stun('000a', TO_MEDIA)],
])('%s is dropped, and the call goes on', async (_, message) => {
  expect(await passed(message, CALL)).toEqual(CALL);
});

test.each([
  ['HTTP', Buffer.from('GET / HTTP/1.1\r\n\r\n')],
  ['channel data that LiveKit would frame as STUN', hex('4000 0004 2112a442')],
  ['a length that wraps around', hex('4000 fffc 00000000')],
  ['an unpadded message', stun('0003', '00')],
])('%s ends the stream', async (_, bytes) => {
  await expect(passed(bytes, CALL)).rejects.toThrow('Not a TURN frame');
});

test('no attributes, however broken, disturb what follows', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom('00120008', '00120000', '0012ffff', '00130001')), async (words) => {
      expect((await passed(stun('0016', ...words), CALL)).subarray(-CALL.length)).toEqual(CALL);
    }),
  ));

test('the gate carries both ways, and cuts a client when LiveKit goes', async () => {
  const livekit = createServer((socket) => socket.pipe(socket)).listen(0, '127.0.0.1');
  await once(livekit, 'listening');
  const turn = { host: '127.0.0.1', port: await tryPort('tcp', '127.0.0.1'), liveKitPort: livekit.address().port };
  onTestFinished(await openTurnGate(MEDIA, turn));

  const client = connect(turn.port, turn.host);
  const [upstream] = await once(livekit, 'connection');
  client.write(Buffer.concat([stun('0016', TO_OTHER_PORT), ALLOCATE]));
  expect(await once(client, 'data')).toEqual([ALLOCATE]);

  livekit.close();
  upstream.destroy();
  await once(client, 'close');
  await once(connect(turn.port, turn.host).resume(), 'close');
});
