// Drops some of the datagrams that come to one port, and passes the rest to another, late. Ends when its input closes.
import { createSocket } from 'node:dgram';

const LOSS = 0.05;
const DELAY_MS = 150;
const [from, to] = process.argv.slice(2).map(Number);

/** After the tunnel's header and Ethernet's. */
const IP_HEADER_AT = 8 + 14;
const IPV4 = 0x0800;
/** In TCP's header and UDP's, by protocol number. */
const CHECKSUM_AT = { 6: 16, 17: 6 };

/** The kernel leaves this to the network card, and a virtual cable has none. */
function finishChecksum(packet: Buffer) {
  const at = packet.readUInt16BE(IP_HEADER_AT - 2) === IPV4 && CHECKSUM_AT[packet[IP_HEADER_AT + 9]];
  if (!at) return;
  const segment = packet.subarray(IP_HEADER_AT + 4 * (packet[IP_HEADER_AT] & 0xf));
  const sum = segment.reduce((total, byte, index) => total + (index % 2 ? byte : byte << 8), 0) % 0xffff;
  if (sum !== 0) segment.writeUInt16BE(0xffff - sum, at);
}

const socket = createSocket({ type: 'udp4', recvBufferSize: 4 * 1024 * 1024 });
socket.on('message', (packet) => {
  finishChecksum(packet);
  if (Math.random() >= LOSS) setTimeout(() => socket.send(packet, to, '127.0.0.1'), DELAY_MS);
});
socket.bind(from, () => console.log('Ready'));
process.stdin.on('end', () => process.exit()).resume();
