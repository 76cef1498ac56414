import { beforeEach } from '@jest/globals';
import { MemoryServer } from './memory-server';
import { RecordStore } from './record-store';
import { ScriptedSocket } from './scripted-socket';

export { PASSWORD, TOKENS } from './memory-server';
export { CODE, HOST, LINK, ORIGIN } from './record-store';

// The spec's three stand-ins, new for each test.
export let records: RecordStore;
export let server: MemoryServer;
export let socket: ScriptedSocket;

beforeEach(() => {
  records = new RecordStore();
  server = new MemoryServer(records);
  socket = new ScriptedSocket(records);
});
