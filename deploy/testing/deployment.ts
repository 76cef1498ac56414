import { execFileSync, spawn } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import type { Machine } from '../../e2e/support/lan.ts';
import { ROOT } from '../../scripts/setup/run.ts';
import { NAMES } from './internet.ts';

const DEPLOY = join(ROOT, 'deploy');

export const startOn = ({ launcher }: Machine, command: string[], env = {}) =>
  spawn(launcher[0], [...launcher.slice(1), ...command], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

/** The services as Compose reads them, once an operator has filled in `.env`. This needs no Docker engine. */
export function composeServices(folder: string) {
  for (const name of ['compose.yaml', 'proxy.env']) copyFileSync(join(DEPLOY, name), join(folder, name));
  const example = readFileSync(join(DEPLOY, 'example.env'), 'utf8');
  writeFileSync(join(folder, '.env'), example.replaceAll('example.org', 'mvm.test'));
  const env = { PATH: process.env.PATH, DOCKER_HOST: `unix://${join(folder, 'no-engine')}` };
  return JSON.parse(execFileSync('docker-compose', ['config', '--format', 'json'], { cwd: folder, env })).services;
}

/** Pebble, which Let's Encrypt publishes for tests. It checks each name from outside, as the real one does. */
export function startAuthority(machine: Machine, folder: string) {
  const [certificate, privateKey, config] = ['acme.crt', 'acme.key', 'pebble.json'].map((name) => join(folder, name));
  const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=acme -addext subjectAltName=DNS:${NAMES.authority},IP:127.0.0.1`;
  execFileSync('openssl', [...request.split(' '), '-out', certificate, '-keyout', privateKey], { stdio: 'pipe' });
  const ports = { listenAddress: ':14000', managementListenAddress: '127.0.0.1:15000', httpPort: 80, tlsPort: 443 };
  writeFileSync(config, JSON.stringify({ pebble: { ...ports, certificate, privateKey } }));
  const promptly = { PEBBLE_VA_NOSLEEP: '1', PEBBLE_WFE_NONCEREJECT: '0' };
  const child = startOn(machine, ['pebble', '-config', config], promptly);
  child.stdout.resume();
  const fetchRoot = () => machine.run('curl', '-sf', '--cacert', certificate, 'https://127.0.0.1:15000/roots/0');
  return {
    child,
    /** What aims Traefik at it. */
    settings: {
      TRAEFIK_CERTIFICATESRESOLVERS_AUTOMATIC_ACME_CASERVER: `https://${NAMES.authority}:14000/dir`,
      LEGO_CA_CERTIFICATES: certificate,
    },
    async root() {
      await expect(fetchRoot).toPass({ timeout: 30_000 });
      return new X509Certificate(fetchRoot());
    },
  };
}

/** Traefik, with the two paths that Compose mounts aimed at their sources. */
export function startProxy(machine: Machine, folder: string, settings: object) {
  const child = startOn(machine, ['traefik'], {
    ...settings,
    TRAEFIK_PROVIDERS_FILE_FILENAME: join(DEPLOY, 'routes.yaml'),
    TRAEFIK_CERTIFICATESRESOLVERS_AUTOMATIC_ACME_STORAGE: join(folder, 'certificates.json'),
  });
  child.stdout.pipe(process.stderr);
  return child;
}
