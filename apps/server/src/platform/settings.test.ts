import { resolve } from 'node:path';
import { describe, expect, test } from 'vitest';
import { readSettings } from './settings.ts';

describe('settings', () => {
  test('leave the server closed to other devices by default', () => {
    expect(readSettings({}, {})).toMatchObject({ port: 8080, lan: undefined, publicUrl: undefined });
  });

  test('come from variables, and flags win', () => {
    const env = { MVM_PORT: '1', MVM_DATA_DIR: 'kept', MVM_THREADS: '2', MVM_LAN: 'false' };
    expect(readSettings({ port: '2', lan: true }, env)).toMatchObject({
      port: 2,
      dataDir: resolve('kept'),
      threads: 2,
      lan: true,
    });
  });

  test('treat an empty variable as unset, and refuse an empty flag', () => {
    expect(readSettings({}, { MVM_PORT: '', MVM_REDIS_URL: '' }).port).toBe(8080);
    expect(() => readSettings({ dataDir: '' }, {})).toThrow('--data-dir needs a value.');
  });

  test('reduce the public address to its origin', () => {
    const env = { MVM_PUBLIC_URL: 'https://Meet.Example.org:443/' };
    expect(readSettings({}, env).publicUrl).toBe('https://meet.example.org');
  });

  test.each([
    ['MVM_PORT', '65536'],
    ['MVM_PORT', '80a'],
    ['MVM_PORT', '1e3'],
    ['MVM_MEDIA_PORT', '0'],
    ['MVM_THREADS', '1.5'],
    ['MVM_LAN', 'perhaps'],
    ['MVM_IP', 'example.org'],
    ['MVM_TRUSTED_PROXIES', 'true'],
    ['MVM_TRUSTED_PROXIES', '10.0.0.0/33'],
    ['MVM_TRUSTED_PROXIES', '10.0.0.5,'],
    ['MVM_LOG_LEVEL', 'loud'],
    ['MVM_PUBLIC_URL', 'meet.example.org'],
    ['MVM_PUBLIC_URL', 'http://meet.example.org'],
    ['MVM_PUBLIC_URL', 'https://example.org/meet'],
    ['MVM_PUBLIC_URL', 'https://me:secret@example.org'],
    ['MVM_DATABASE_URL', 'mysql://me:secret@db/mvm'],
    ['MVM_DATABASE_URL', 'postgres://me:12/secret@db/mvm'],
    ['MVM_S3_URL', 'https://store.example/files'],
    ['MVM_S3_URL', 'https://me:12/secret@store.example/files'],
    ['MVM_S3_URL', 'https://me:secret@store.example/files/folder'],
    ['MVM_S3_URL', 'https://me:secret@store.example/files?regoin=a'],
    ['MVM_S3_URL', 'https://me:secret@store.example/files?prefix=../'],
    ['MVM_REDIS_URL', 'redis://:secret@cache'],
  ])('refuse %s=%s by name, and repeat no password', (name, value) => {
    expect(() => readSettings({}, { [name]: value })).toThrow(new RegExp(`^${name} (?!.*secret).*$`));
  });

  test.each([
    [{ lan: true, publicUrl: 'https://example.org' }, 'Choose one'],
    [{ publicUrl: 'https://example.org', tlsCert: 'cert.pem' }, 'Set both'],
    [{ tlsCert: 'cert.pem', tlsKey: 'key.pem' }, 'needs MVM_PUBLIC_URL'],
    [{ ip: '192.168.1.20' }, 'has no effect'],
    [{ trustedProxies: '10.0.0.5' }, 'needs MVM_PUBLIC_URL'],
    [{ publicUrl: 'https://example.org', trustedProxies: '0.0.0.0/0' }, 'too wide'],
    [{ publicUrl: 'https://example.org', trustedProxies: '10.0.0.5, 203.0.113.5' }, 'plain HTTP over the internet'],
    [{ publicUrl: 'https://example.org', trustedProxies: '192.168.0.0/8' }, 'plain HTTP over the internet'],
    [{ lan: true, turnDomain: 'turn.example.org' }, 'needs MVM_PUBLIC_URL'],
    [{ publicUrl: 'https://example.org', turnDomain: 'turn.example.org:443' }, 'must look like'],
    [{ publicUrl: 'https://example.org', turnDomain: 'Example.org' }, 'must differ'],
  ])('refuse the combination %o', (flags, message) => {
    expect(() => readSettings(flags, {})).toThrow(message);
  });
});
