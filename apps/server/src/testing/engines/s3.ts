import { randomUUID } from 'node:crypto';
import { S3mini } from 's3mini';
import { readS3Url } from '../../platform/file-store/s3-url.ts';
import { type Engine, freePort, HOST, startEngine } from './engine.ts';
import { programOf } from './programs.ts';

/** SeaweedFS answers before it can store, so only a write shows that it is ready. */
async function probe(url: string): Promise<void> {
  const client = new S3mini({ ...readS3Url(url), requestAbortTimeout: 5000 });
  await client.createBucket();
  await client.putObject('probe', 'probe');
  await client.deleteObject('probe');
}

/** SeaweedFS. Its URL names an empty bucket. */
export function startS3(): Promise<Engine> {
  return startEngine(async (folder) => {
    const port = await freePort();
    const settings: Record<string, string | number | boolean> = {
      dir: folder,
      ip: HOST,
      'ip.bind': HOST,
      'master.telemetry': false,
      'master.peers': 'none',
      'master.volumeSizeLimitMB': 1024,
      'volume.max': 100,
      'volume.minFreeSpace': '10MiB',
      'filer.localSocket': 'filer.sock',
      s3: true,
      's3.localSocket': 's3.sock',
      's3.port': port,
      's3.port.iceberg': 0,
    };
    for (const part of ['master', 'volume', 'filer', 's3']) {
      settings[`${part}.port`] ??= await freePort();
      settings[`${part}.port.grpc`] = await freePort();
    }
    const flags = Object.entries(settings).map(([name, value]) => `-${name}=${String(value)}`);
    const secret = randomUUID();
    const url = `http://mvm:${secret}@${HOST}:${port}/files`;
    return {
      url,
      command: [programOf('seaweedfs'), '-logtostderr', 'server', ...flags],
      env: { AWS_ACCESS_KEY_ID: 'mvm', AWS_SECRET_ACCESS_KEY: secret },
      signal: 'KILL',
      probe: () => probe(url),
    };
  });
}
