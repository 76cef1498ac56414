import { Transform } from 'node:stream';

// From RFC 8489 (STUN) and RFC 8656 (TURN).
const COOKIE = 0x2112a442;
const STUN_HEADER_BYTES = 20;
const CHANNEL_HEADER_BYTES = 4;
const XOR_PEER_ADDRESS = 0x0012;
/** Binding, Allocate, Refresh and CreatePermission, which send nothing on. */
const HOUSEKEEPING = new Set([0x0001, 0x0003, 0x0004, 0x0008]);
/** Send and ChannelBind, which say where packets go. Connect, which relays TCP, is in neither set. */
const ADDRESSED = new Set([0x0016, 0x0009]);
/** Well over any packet, and under the sizes at which LiveKit's 16-bit sums wrap around. */
const MAX_FRAME_BYTES = 4096;
/** A type, a length and the place of the cookie. */
const TELLING_BYTES = 8;

const padded = (bytes: number) => Math.ceil(bytes / 4) * 4;
const isChannelData = (frame: Buffer) => frame.readUInt8(0) >> 6 === 1;

/** Undefined unless LiveKit would end the frame at the same byte. It takes anything with the cookie for STUN. */
function frameLength(start: Buffer): number | undefined {
  const isStun = start.readUInt32BE(4) === COOKIE;
  if (isStun === isChannelData(start)) return undefined;
  const stated = start.readUInt16BE(2);
  const length = isStun ? STUN_HEADER_BYTES + stated : CHANNEL_HEADER_BYTES + padded(stated);
  return length >= TELLING_BYTES && length <= MAX_FRAME_BYTES && length === padded(length) ? length : undefined;
}

function* peersIn(message: Buffer): Generator<Buffer> {
  for (let at = STUN_HEADER_BYTES; at < message.length;) {
    const length = message.readUInt16BE(at + 2);
    if (message.readUInt16BE(at) === XOR_PEER_ADDRESS) yield message.subarray(at + 4, at + 4 + length);
    at += 4 + padded(length);
  }
}

function encodePeer(ip: string, port: number): Buffer {
  const peer = Buffer.from([0, 1, 0, 0, ...ip.split('.').map(Number)]);
  peer.writeUInt16BE(port ^ (COOKIE >>> 16), 2);
  peer.writeInt32BE(peer.readInt32BE(4) ^ COOKIE, 4);
  return peer;
}

/**
 * Passes what a TURN client sends, less any message that would reach something other than this UDP port. Those are
 * dropped, since honest clients try every address that they hear of. Bytes that are not TURN fail the stream.
 */
export function onlyTowards(ip: string, port: number): Transform {
  const allowedPeer = encodePeer(ip, port);
  function mayPass(frame: Buffer): boolean {
    const type = frame.readUInt16BE(0);
    if (isChannelData(frame) || HOUSEKEEPING.has(type)) return true;
    return ADDRESSED.has(type) && [...peersIn(frame)].every((peer) => peer.equals(allowedPeer));
  }

  let pending: Buffer = Buffer.alloc(0);
  return new Transform({
    transform(chunk: Buffer, _encoding, done) {
      pending = Buffer.concat([pending, chunk]);
      while (pending.length >= TELLING_BYTES) {
        const length = frameLength(pending);
        if (!length) {
          done(new Error('Not a TURN frame'));
          return;
        }
        if (pending.length < length) break;
        const frame = pending.subarray(0, length);
        if (mayPass(frame)) this.push(frame);
        pending = pending.subarray(length);
      }
      done();
    },
  });
}
