import { readFileSync } from 'node:fs';
import * as livekit from 'livekit-client';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { connectionOf } from '../state/call-state';
import { Phone } from '../testing/phone';
import { ScriptedServer } from '../testing/scripted-server';

const PLAYBACK = 2;
const MICROPHONE = 128;
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

/** The real call, devices and native adapters, on a phone and a server that are in memory. */
async function onPhone(os: Phone['os']) {
  const phone = Object.assign(new Phone(), { os });
  vi.resetModules();
  for (const [name, library] of Object.entries(phone.libraries())) vi.doMock(name, () => library);
  vi.doMock('livekit-client', () => ({ ...livekit, ...phone.captures() }));
  vi.doMock('@/config/i18n', () => ({ i18n: { t: (key) => key } }));
  const { Devices } = await import('../media/devices');
  const { ScreenShare } = await import('../media/screen-share');
  const { followPhone } = await import('./follow-phone.native');
  const sound = await import('@/services/native/sound');
  const { previewOpened } = await import('@/services/native/preview-camera');

  vi.useFakeTimers({ now: 0 });
  const server = new ScriptedServer();
  const { call } = server;
  const devices = new Devices();
  const close = followPhone(call, devices);
  async function join({ withDevices = true } = {}) {
    if (withDevices) devices.ask();
    else devices.release('off');
    void call.join();
    await pass(1000);
    devices.enterCall();
    await pass(1000);
  }
  const connection = () => connectionOf(call.store.getState());
  return { phone, server, call, devices, screen: new ScreenShare(), sound, previewOpened, join, connection, close };
}

afterEach(() => vi.useRealTimers());

describe('on Android', () => {
  it('runs the microphone service and its timers from Join to Leave, muted or not', async () => {
    const { phone, call, devices, join } = await onPhone('android');
    expect(phone.service).toBeUndefined();
    await join();
    devices.toggle('microphone');
    phone.moveApp('background');
    await pass(60_000);
    expect(phone).toMatchObject({ service: [PLAYBACK, MICROPHONE], timersRun: true, soundSessions: 1 });

    call.leave();
    await pass(1000);
    expect(phone).toMatchObject({ service: undefined, timersRun: false, soundSessions: 0 });
  });

  it('claims the microphone for a listener only once it is on and the app is in front', async () => {
    const { phone, server, devices, join } = await onPhone('android');
    await join({ withDevices: false });
    // As the permission dialog does.
    phone.moveApp('background');
    devices.toggle('microphone');
    await pass(1000);
    expect(phone.service).toEqual([PLAYBACK]);
    phone.moveApp('active');
    await pass(1000);
    expect(phone.service).toEqual([PLAYBACK, MICROPHONE]);
    expect(server.reports).toEqual([]);
  });

  it('lets go of everything when the app is swiped away', async () => {
    const { phone, join, close } = await onPhone('android');
    await join();
    close();
    await pass(1000);
    expect(phone).toMatchObject({ service: undefined, timersRun: false, soundSessions: 0 });
    expect(phone.events.eventNames()).toEqual([]);
  });

  it('keeps the chosen speaker through an outage, and goes back to following the headset', async () => {
    const { phone, server, sound, join, connection } = await onPhone('android');
    await join();
    expect(await sound.soundOutputs()).toEqual(['automatic', 'speaker', 'earpiece']);
    await sound.chooseSoundOutput('speaker');
    server.cut();
    server.online = true;
    await pass(3000);
    expect([connection(), phone.output, phone.soundStarts]).toEqual(['live', 'speaker', 1]);

    void sound.chooseSoundOutput('automatic');
    await pass(1000);
    expect([phone.output, sound.soundOutput.getState(), phone.soundSessions]).toEqual(['automatic', 'automatic', 1]);
  });

  it('releases a screen that is no longer shared, which ends the projection service', async () => {
    const { phone, screen } = await onPhone('android');
    await screen.start();
    screen.stop();
    expect(phone.screens).toEqual([{ stopped: true, released: true }]);
  });
});

describe('on iOS', () => {
  it('asks for time in the background from the start of an outage until sound can have resumed', async () => {
    const { phone, server, join, connection } = await onPhone('ios');
    await join();
    phone.moveApp('background');
    server.cut();
    server.online = true;
    await pass(2000);
    expect([connection(), phone.backgroundTime]).toEqual(['live', true]);
    await pass(5000);
    expect(phone).toMatchObject({ backgroundTime: false, service: undefined, soundSessions: 1 });
  });

  it('joins during a telephone call, and takes the sound when the person comes back from it', async () => {
    const { phone, join, connection } = await onPhone('ios');
    phone.inTelephoneCall = true;
    await join();
    expect([connection(), phone.soundSessions]).toEqual(['live', 0]);
    phone.moveApp('background');
    phone.inTelephoneCall = false;
    phone.moveApp('active');
    await pass(100);
    expect(phone.soundSessions).toBe(1);
  });

  it('forces the speaker, and gives the choice back', async () => {
    const { phone, sound, join } = await onPhone('ios');
    await join();
    expect(await sound.soundOutputs()).toEqual(['automatic', 'speaker']);
    await sound.chooseSoundOutput('speaker');
    expect(phone.output).toBe('force_speaker');
    await sound.chooseSoundOutput('automatic');
    expect(phone.output).toBe('default');
  });

  it('captures the screen only once the extension has said that a broadcast began', async () => {
    const handler = readFileSync(new URL('../../../../targets/broadcast/SampleHandler.swift', import.meta.url), 'utf8');
    const marker = `group/${/createFile.*"(.+?)"/.exec(handler)[1]}`;
    const { phone, screen } = await onPhone('ios');
    phone.files.add(marker);
    void screen.start();
    await pass(61_000);
    expect([screen.store.getState().status, phone.screens]).toEqual(['off', []]);

    // The picker is closed unused, and opened again.
    void screen.start();
    await pass(3000);
    void screen.start();
    await pass(3000);
    phone.files.add(marker);
    await pass(1000);
    expect([screen.store.getState().status, phone.screens.length]).toEqual(['on', 1]);
  });
});

describe.each(['android', 'ios'] as const)('on %s, as on any phone', (os) => {
  it('opens the camera only after the preview has let go of it', async () => {
    const { phone, devices, previewOpened } = await onPhone(os);
    devices.ask();
    await pass(100);
    expect(devices.store.getState().camera.status).toBe('previewing');
    const previewGone = previewOpened();
    devices.enterCall();
    await pass(5000);
    previewGone();
    await pass(100);
    expect(phone.camerasOpen).toBe(0);
    await pass(500);
    expect(phone.camerasOpen).toBe(1);
  });

  it('rests the camera in the background, and brings it back unasked only if it was on', async () => {
    const { phone, devices, join } = await onPhone(os);
    const cameraAfter = async (state) => (phone.moveApp(state), await pass(1000), phone.camerasOpen);
    await join();
    expect(await cameraAfter('inactive')).toBe(1);
    expect(await cameraAfter('background')).toBe(0);
    expect(devices.store.getState().microphone.status).toBe('on');
    expect(await cameraAfter('active')).toBe(1);
    expect(phone.permissionRequests).toBe(2);

    devices.toggle('camera');
    await cameraAfter('background');
    expect(await cameraAfter('active')).toBe(0);
  });

  it('connects anew at once on moving from Wi-Fi to mobile data, and not for news of the same network', async () => {
    const { phone, server, join, connection } = await onPhone(os);
    await join();
    phone.moveNetwork('WIFI');
    await pass(500);
    expect([server.handshakeTimes.length, server.mediaTokens]).toEqual([1, 1]);

    const movedAt = Date.now();
    phone.moveNetwork('NONE');
    phone.moveNetwork('CELLULAR');
    await pass(500);
    expect(server.handshakeTimes.slice(1)).toEqual([movedAt]);
    expect(server.mediaTokens).toBeGreaterThan(1);
    expect([connection(), server.channels.size]).toEqual(['live', 1]);
  });
});
