// A server in a process of its own, whose parent moves its clock and speaks for its captioner.
import { EventEmitter } from 'node:events';
import { startServer } from '../server.ts';
import { ManualClock } from './manual-clock.ts';
import { ScriptedCaptioner } from './scripted-captioner.ts';

const { access, ...options } = JSON.parse(process.env.SERVER_OPTIONS);
const [clock, captioner] = [new ManualClock(), new ScriptedCaptioner()];
const livekit = Object.assign(new EventEmitter(), { access });
const server = await startServer({ host: '127.0.0.1', port: 0, livekit, captioner, clock, ...options });

process.on('disconnect', () => process.exit());
process.on('message', async ({ advanceMs, say }) => {
  if (say) captioner.say(...say);
  await clock.advance(advanceMs ?? 0);
  process.send('done');
});
process.send(server.port);
