import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { tryPort } from '../media/livekit/ports.ts';
import { readSettings } from '../platform/settings.ts';
import { testServers } from '../testing/test-server.ts';
import { serveMetrics } from './metrics-port.ts';

const start = testServers();

async function served() {
  const port = await tryPort('tcp', '127.0.0.1');
  const metrics = await serveMetrics(readSettings({}, { MVM_METRICS_PORT: String(port) }));
  const scrape = async (host = '127.0.0.1') =>
    (await fetch(`http://${host}:${port}/metrics`, { signal: AbortSignal.timeout(5000) })).text();
  return { metrics, scrape };
}

test('metrics count meetings and sockets, and name none of them', async () => {
  const { metrics, scrape } = await served();
  const mvm = await start({ metrics });
  const meeting = await mvm.meeting();
  await mvm.meeting({ start: false });
  const [{ participant }] = [await mvm.enter(meeting), await mvm.enter(meeting)];

  const text = await scrape();
  expect(text.split('\n')).toEqual(expect.arrayContaining(['mvm_live_meetings 1', 'mvm_sockets 2']));
  for (const personal of [meeting.id, meeting.code, meeting.title, participant.id, participant.displayName])
    expect(text).not.toContain(personal);

  await meeting.asHost('endMeeting');
  await expect.poll(scrape).toMatch(/^mvm_live_meetings 0$.*^mvm_sockets 0$/ms);
});

test('they are off by default, and then on loopback only, and never on the public port', async () => {
  expect(await serveMetrics(readSettings({}, {}))).toBeUndefined();
  const { metrics, scrape } = await served();
  // A server on every interface would answer at this address too.
  await expect(scrape('127.0.0.2')).rejects.toThrow();
  const mvm = await start({ metrics, publicUrl: 'https://meet.example.org' });
  expect((await fetch(`${mvm.url}/metrics`)).status).toBe(404);
});

test('without the database, the other figures still come', async () => {
  const { metrics, scrape } = await served();
  await (await start({ metrics })).server.close();
  expect(await scrape()).toMatch(/^mvm_live_meetings nan$.*^mvm_sockets 0$/ims);
});

test('a port in use is refused, with the setting to change', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  const settings = readSettings({ metricsPort: String(other.address().port) }, {});
  await expect(serveMetrics(settings)).rejects.toThrow(/in use.*MVM_METRICS_PORT/);
});
