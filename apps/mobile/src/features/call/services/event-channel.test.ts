import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eventChannelTo } from './event-channel';

test('a try that is given up while it connects lets go of its connection', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silent.close());
  await once(silent, 'listening');
  const onDown = vi.fn();
  const channel = eventChannelTo(`http://127.0.0.1:${silent.address().port}`)('token', {}, onDown);
  const [connection] = await once(silent, 'connection');
  connection.on('error', () => undefined).resume();

  channel.close();
  await expect.poll(() => connection.closed, { timeout: 10_000 }).toBe(true);
  expect(onDown).not.toHaveBeenCalled();
});
