import { Redis } from 'ioredis';
import { type Engine, freePort, HOST, startEngine } from './engine.ts';
import { programOf } from './programs.ts';

async function probe(url: string): Promise<void> {
  const client = new Redis(url, { lazyConnect: true, retryStrategy: () => null });
  // `connect` rejects too.
  client.on('error', () => undefined);
  await client.connect();
  await client.quit();
}

/** It keeps nothing across a restart. */
export function startValkey(): Promise<Engine> {
  return startEngine(async () => {
    const port = await freePort();
    const url = `redis://${HOST}:${port}`;
    const command = [programOf('valkey-server'), '--bind', HOST, '--port', String(port), '--save', ''];
    return { url, command, signal: 'KILL', probe: () => probe(url) };
  });
}
