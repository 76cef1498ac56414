import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, type Page, test } from '@playwright/test';
import { expectToSeeAndHear, joinCall } from '../../e2e/support/call.ts';
import { button, signUp } from '../../e2e/support/hosting.ts';
import { browserOn, type Machine } from '../../e2e/support/lan.ts';
import { watchMedia } from '../../e2e/support/media.ts';
import { openPerson } from '../../e2e/support/person.ts';
import { startServer } from '../../e2e/support/server.ts';
import { saying } from '../../e2e/support/speech.ts';
import { composeServices, startAuthority, startOn, startProxy } from './deployment.ts';
import { makeInternet, NAMES, PUBLIC_IP } from './internet.ts';

const SITE = `https://${NAMES.app}`;
const PRIVATE_PORT = 9999;
/** A service on the server that only the firewall protects. */
const PRIVATE_SERVICE = `dgram.createSocket('udp4', () => console.log('reached')).bind(${PRIVATE_PORT}, console.log)`;
/** Chromium takes the last of a repeated flag, and the usual rules know one name only. */
const WITH_BOTH_NAMES = `exec "$@" '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE *.mvm.test'`;

const cleanUps = [];
test.afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});
function untilTheEnd(child) {
  cleanUps.push(() => child.kill('SIGKILL'));
  return child;
}

/** `tls` if the call goes through TURN, else `udp` or `tcp`. */
const routeOf = (page: Page) =>
  page.evaluate(async () => {
    const stats = await window.connections.at(-1).getStats();
    const { selectedCandidatePairId } = [...stats.values()].find(({ type }) => type === 'transport');
    const { relayProtocol, protocol } = stats.get(stats.get(selectedCandidatePairId).localCandidateId);
    return relayProtocol ?? protocol;
  });

/** Calls that port with the guest's own TURN password, until several packets have been sent. */
const callThroughTurn = (page: Page, ip: string, port: number) =>
  page.evaluate(async (candidate) => {
    const { iceServers } = window.connections.at(-1).getConfiguration();
    const caller = new RTCPeerConnection({ iceServers, iceTransportPolicy: 'relay' });
    const nobody = new RTCPeerConnection({ iceTransportPolicy: 'relay' });
    caller.createDataChannel('');
    await caller.setLocalDescription();
    await nobody.setRemoteDescription(caller.localDescription);
    await caller.setRemoteDescription(await nobody.createAnswer());
    await caller.addIceCandidate({ candidate, sdpMLineIndex: 0 });
    while (![...(await caller.getStats()).values()].some(({ requestsSent }) => requestsSent > 5)) {
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }, `candidate:1 1 udp 2130706431 ${ip} ${port} typ host`);

for (const behindNat of [false, true]) {
  test(`a server ${behindNat ? 'behind NAT' : 'with its own address'} serves a guest who has only port 443`, async () => {
    const folder = mkdtempSync(join(tmpdir(), 'mvm-deploy-'));
    cleanUps.push(() => rmSync(folder, { recursive: true, maxRetries: 5 }));
    const internet = await makeInternet(folder, { behindNat });
    cleanUps.push(internet.close);

    const services = composeServices(folder);
    const authority = startAuthority(internet.home, folder);
    untilTheEnd(authority.child);
    const root = await authority.root();
    writeFileSync(join(folder, 'root.crt'), root.toString());
    untilTheEnd(startProxy(internet.server, folder, { ...services.proxy.environment, ...authority.settings }));
    const settings = { ...services.server.environment, MVM_PORT: '', MVM_TRANSLATOR: 'none' };

    const curl = (...args: string[]) =>
      text(startOn(internet.home, ['curl', '-s', '--cacert', join(folder, 'root.crt'), ...args]).stdout);
    await test.step('the proxy gets a certificate, and sends HTTP to HTTPS', async () => {
      await expect.poll(() => curl('-I', SITE), { timeout: 90_000 }).toContain('502');
      await expect.poll(() => readFileSync(join(folder, 'certificates.json'), 'utf8')).toContain(NAMES.turn);
      expect(await curl('-I', `http://${NAMES.app}/j/CODE`)).toContain(`Location: ${SITE}/j/CODE`);
    });

    async function expectDoctorToPass() {
      const env = {
        ...settings,
        XDG_CACHE_HOME: process.env.XDG_CACHE_HOME,
        HOME: process.env.HOME,
        NODE_EXTRA_CA_CERTS: join(folder, 'root.crt'),
        MVM_DATA_DIR: join(folder, 'data'),
        MVM_RECOGNIZER: './left-out',
      };
      const doctor = startOn(internet.server, ['npm', 'run', '-s', '--no-update-notifier', 'mvm', '--', 'doctor'], env);
      expect(await text(doctor.stdout)).toMatch(
        /^ok +Ports .*\nok +LiveKit .*\nok +Public address .*\nok +Certificate .*\nok +Media address .*\nok +TURN /m,
      );
    }
    await test.step('mvm doctor finds the way in before the first start', expectDoctorToPass);

    const healthCheck = () => once(startOn(internet.server, services.server.healthcheck.test.slice(1)), 'exit');
    const server = await startServer(settings, internet.server.launcher);
    cleanUps.push(server.stop);
    expect(await healthCheck()).toEqual([0, null]);
    await test.step('and beside the running server', expectDoctorToPass);

    writeFileSync(join(folder, 'browser'), WITH_BOTH_NAMES);
    const people = [];
    async function personOn(machine: Machine, options = {}) {
      const launcher = [...machine.launcher, 'sh', join(folder, 'browser')];
      const executablePath = await browserOn({ ...machine, launcher }, join(folder, `profile-${people.length}`), root);
      const person = await openPerson(SITE, { ...options, executablePath });
      people.push(person);
      cleanUps.push(person.close);
      await watchMedia(person.page);
      return person.page;
    }
    const host = await personOn(internet.home);
    await signUp(host);
    await host.getByRole('textbox', { name: 'Title' }).fill('Autumn prices');
    await button(host, 'Create').click();
    await button(host, 'Copy link').click();
    const link = await host.evaluate(() => navigator.clipboard.readText());
    await button(host, 'Start').click();
    await button(host, 'Join now').click();

    const guest = await personOn(internet.office, await saying('en.wav'));
    await test.step('the guest sees, hears and is captioned through TURN, and the host needs none', async () => {
      await joinCall(guest, link.replace(`${SITE}/j/`, ''), 'Yuki');
      await Promise.all([expectToSeeAndHear(host), expectToSeeAndHear(guest)]);
      await expect(host.getByTestId('caption-strip')).toContainText(/price is a little too high/i, { timeout: 90_000 });
      expect([await routeOf(host), await routeOf(guest)]).toEqual(['udp', 'tls']);
    });

    await test.step('TURN reaches no other port of the server', async () => {
      const service = untilTheEnd(startOn(internet.server, [process.execPath, '-e', PRIVATE_SERVICE]));
      await once(service.stdout, 'data');
      const printed = text(service.stdout);
      await callThroughTurn(guest, PUBLIC_IP, PRIVATE_PORT);
      service.kill();
      expect(await printed).toBe('');
    });

    expect(people.flatMap(({ faults }) => faults)).toEqual([]);
    expect(internet.packetsToThirdParties()).toBe(0);
  });
}
