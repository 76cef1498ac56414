import { once } from 'node:events';
import { createServer } from 'node:http';
import { messageOf, Problem } from '@mvm/captions';
import type { METRICS_SETTINGS, Values } from '../platform/settings.ts';
import type { Metrics } from './metrics.ts';

/**
 * Serves metrics until the process ends, if the settings ask for them. They have a port of their own because behind a
 * proxy every request to the public one comes from loopback, where no address tells the operator from a stranger.
 */
export async function serveMetrics(settings: Values<typeof METRICS_SETTINGS>): Promise<Metrics | undefined> {
  const { metricsPort: port, metricsHost: host } = settings;
  if (port === undefined) return undefined;
  const metrics = new (await import('./metrics.ts')).Metrics();
  const { registry } = metrics;

  const server = createServer((request, response) => {
    if (request.url?.split('?')[0] !== '/metrics') return void response.writeHead(404).end();
    registry.metrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      () => response.writeHead(500).end(),
    );
  });
  await once(server.listen(port, host).unref(), 'listening').catch((error: unknown) => {
    throw new Problem(`Can't serve metrics (${messageOf(error)}). Check MVM_METRICS_PORT and MVM_METRICS_HOST.`);
  });
  return metrics;
}
