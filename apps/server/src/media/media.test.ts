import { once } from 'node:events';
import { SignalResponse } from '@livekit/protocol';
import { EMPTY_MEETING_MS } from '@mvm/protocol';
import { AccessToken, RoomServiceClient, TokenVerifier, TrackSource } from 'livekit-server-sdk';
import { describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { MINUTE_MS } from '../platform/clock.ts';
import { hashToken } from '../platform/tokens.ts';
import { PASSWORD, refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { startLiveKit } from './livekit/start.ts';

const start = testServers();
const PATIENCE = { timeout: 10_000 };

async function call(options?) {
  const mvm = await start(options);
  const meeting = await mvm.meeting();
  const host = await mvm.enterAsHost(meeting);
  const guest = await mvm.enter(meeting);
  const { url, apiKey, apiSecret } = mvm.livekit.access;
  const service = new RoomServiceClient(url, apiKey, apiSecret);
  return {
    mvm,
    meeting,
    host,
    guest,
    service,
    token: (await mvm.ok('mediaToken', guest)).token,
    hasRoom: async () => (await service.listRooms([meeting.id])).length === 1,
    identities: async () => (await service.listParticipants(meeting.id)).map(({ identity }) => identity),
    sign(identity, grant) {
      const token = new AccessToken(apiKey, apiSecret, { identity, metadata: hashToken(guest.token) });
      token.addGrant({ roomJoin: true, room: meeting.id, ...grant });
      return token.toJwt();
    },
  };
}

/** Opens signalling as a client does, and resolves to LiveKit's reply to the join. */
async function signal({ url }, query, headers?) {
  const socket = new WebSocket(`${url}/rtc?protocol=15&${query}`, { headers });
  onTestFinished(() => socket.terminate());
  const [data] = await once(socket, 'message');
  return SignalResponse.fromBinary(data).message.value;
}

async function validate({ url }, query, headers?) {
  const response = await fetch(`${url}/rtc/validate?${query}`, { headers });
  return { status: response.status, body: response.ok ? await response.text() : await response.json() };
}

describe('the gate', () => {
  test('lets a participant into their meeting’s room, with camera and microphone only', async () => {
    const { mvm, meeting, guest, token } = await call();
    expect(await validate(mvm, `access_token=${token}`)).toEqual({ status: 200, body: 'success' });
    expect(await signal(mvm, `access_token=${token}`)).toMatchObject({
      room: { name: meeting.id },
      participant: {
        identity: guest.participant.id,
        permission: { canPublishData: false, canPublishSources: [TrackSource.CAMERA, TrackSource.MICROPHONE] },
      },
    });
  });

  test('accepts the tokens with which LiveKit refreshes its own', async () => {
    const { mvm, token } = await call();
    const socket = new WebSocket(`${mvm.url}/rtc?protocol=15&access_token=${token}`);
    onTestFinished(() => socket.terminate());
    const refreshed = await new Promise((resolve) => {
      socket.on('message', (data) => {
        const { message } = SignalResponse.fromBinary(data);
        if (message.case === 'refreshToken') resolve(message.value);
      });
    });
    expect((await validate(mvm, `access_token=${refreshed}`)).status).toBe(200);
  });

  test('shows LiveKit only the token that it judged', async () => {
    const { mvm, guest, token, sign } = await call();
    const other = await sign('someone-else', {});
    const header = { authorization: `Bearer ${other}` };
    expect((await signal(mvm, `access_token=${token}`, header)).participant.identity).toBe(guest.participant.id);
    expect((await validate(mvm, `access_token=${token}`, { authorization: 'Bearer broken' })).status).toBe(200);
    expect(await validate(mvm, '', header)).toEqual(refused('unauthorized'));
    const fromHeader = await signal(mvm, '', { authorization: `Bearer ${token}` });
    expect(fromHeader.participant.identity).toBe(guest.participant.id);
    for (const extra of ['publish=x', 'publi%73h=x', `access_token=${other}`, `access%5Ftoken=${other}`]) {
      await expect(signal(mvm, `access_token=${token}&${extra}`)).rejects.toThrow('403');
    }
  });

  test('refuses a token that is forged, or grants more than its holder may do now', async () => {
    const { mvm, guest, token, sign } = await call();
    const { apiKey, apiSecret } = mvm.livekit.access;
    const { video } = await new TokenVerifier(apiKey, apiSecret).verify(token);
    const usual = { ...video, canPublishSources: [TrackSource.CAMERA] };
    const check = async (grant) =>
      validate(mvm, `access_token=${await sign(guest.participant.id, { ...usual, ...grant })}`);

    expect((await check({})).status).toBe(200);
    expect(await validate(mvm, `access_token=${token.slice(0, -4)}AAAA`)).toEqual(refused('unauthorized'));
    for (const grant of [
      { canPublishSources: [TrackSource.SCREEN_SHARE] },
      { canPublishSources: [] },
      { canPublishData: undefined },
      { hidden: true },
      { room: 'another' },
    ]) {
      expect(await check(grant)).toEqual(refused('forbidden'));
    }
  });

  test('leads to nothing else of LiveKit', async () => {
    const { mvm, token } = await call();
    const api = 'twirp/livekit.RoomService/ListRooms';
    for (const path of [`/${api}`, `/rtc/${api}`, `/rtc/..%2F${api}`, '/rtc/v1/other']) {
      for (const method of ['GET', 'POST']) {
        const response = await fetch(`${mvm.url}${path}?access_token=${token}`, { method });
        expect(await response.json()).toMatchObject({ code: 'not_found' });
      }
    }
  });
});

describe('control', () => {
  const DEVICES = [TrackSource.CAMERA, TrackSource.MICROPHONE];

  test('moves the right to share at LiveKit, and a former presenter’s token opens nothing', async () => {
    const { mvm, meeting, host, guest, token, service } = await call();
    const { token: hostToken } = await mvm.ok('mediaToken', host);
    await Promise.all([token, hostToken].map((each) => signal(mvm, `access_token=${each}`)));
    const sources = async () => {
      const people = await service.listParticipants(meeting.id);
      const of = ({ participant }) => people.find(({ identity }) => identity === participant.id);
      return [host, guest].map((person) => of(person)?.permission.canPublishSources);
    };
    await expect.poll(sources, PATIENCE).toEqual([[...DEVICES, TrackSource.SCREEN_SHARE], DEVICES]);

    await host.send('presenter.set', { participantId: guest.participant.id });
    await expect.poll(sources, PATIENCE).toEqual([DEVICES, [...DEVICES, TrackSource.SCREEN_SHARE]]);
    expect(await validate(mvm, `access_token=${hostToken}`)).toEqual(refused('forbidden'));
    expect((await validate(mvm, `access_token=${(await mvm.ok('mediaToken', host)).token}`)).status).toBe(200);
  });

  test('of the microphones moves at LiveKit too, and a listener’s earlier token opens nothing', async () => {
    const { mvm, meeting, host, guest, token, service } = await call();
    const participantId = guest.participant.id;
    await signal(mvm, `access_token=${token}`);
    const sources = async () => (await service.listParticipants(meeting.id))[0]?.permission.canPublishSources;

    for (const [name, payload, allowed] of [
      ['listeners.mute', { muted: true }, [TrackSource.CAMERA]],
      ['listeners.allow', { participantId, allowed: true }, DEVICES],
      ['listeners.allow', { participantId, allowed: false }, [TrackSource.CAMERA]],
      ['listeners.mute', { muted: false }, DEVICES],
    ]) {
      await host.send(name, payload);
      await expect.poll(sources, PATIENCE).toEqual(allowed);
      expect((await validate(mvm, `access_token=${token}`)).status).toBe(allowed === DEVICES ? 200 : 403);
    }
  });

  test('is taken from someone who slipped in while losing it', async () => {
    const { mvm, meeting, host, guest, service } = await call();
    const { token } = await mvm.ok('mediaToken', host);
    await host.send('presenter.set', { participantId: guest.participant.id });
    await signal(mvm.livekit.access, `access_token=${token}`);
    const sources = async () => (await service.listParticipants(meeting.id))[0]?.permission.canPublishSources;
    await expect.poll(() => mvm.clock.advance(MINUTE_MS).then(sources), PATIENCE).toEqual(DEVICES);
  });
});

describe('a room', () => {
  test.each([
    ['is removed', ({ host, guest }) => host.send('participant.remove', { participantId: guest.participant.id })],
    ['leaves', ({ guest }) => guest.send('participant.leave')],
  ])('evicts someone who %s, and their token opens it no more', async (_, act) => {
    const scene = await call();
    const { mvm, guest, token, identities } = scene;
    await signal(mvm, `access_token=${token}`);
    await expect.poll(identities, PATIENCE).toEqual([guest.participant.id]);
    await act(scene);
    await expect.poll(identities, PATIENCE).toEqual([]);
    await expect(signal(mvm, `access_token=${token}`)).rejects.toThrow('403');
  });

  test('evicts a device that was signed out, whose token stays shut when the host is back', async () => {
    const { mvm, meeting, host: intruder, identities } = await call();
    const { token } = await mvm.ok('mediaToken', intruder);
    await signal(mvm, `access_token=${token}`);
    await expect.poll(identities, PATIENCE).toEqual([intruder.participant.id]);

    const { displayName: username } = await meeting.asHost('me');
    const owner = await mvm.ok('signIn', { body: { username, password: PASSWORD } });
    const host = await mvm.enter(meeting, owner);
    await mvm.ok('changePassword', { ...owner, body: { password: PASSWORD, newPassword: 'another password' } });
    await expect.poll(identities, PATIENCE).toEqual([]);
    expect(await validate(mvm, `access_token=${token}`)).toEqual(refused('unauthorized'));
    expect((await validate(mvm, `access_token=${(await mvm.ok('mediaToken', host)).token}`)).status).toBe(200);
  });

  test('is cleared of someone who slipped in while being removed, and keeps the captioner', async () => {
    const { mvm, host, guest, token, identities, sign } = await call();
    await host.send('participant.remove', { participantId: guest.participant.id });
    await signal(mvm.livekit.access, `access_token=${await sign('captioner', {})}`);
    await signal(mvm.livekit.access, `access_token=${token}`);
    await expect.poll(() => mvm.clock.advance(MINUTE_MS).then(identities), PATIENCE).toEqual(['captioner']);
  });

  test('closes with its meeting, and an old token does not revive it', async () => {
    const { mvm, meeting, token, hasRoom } = await call();
    await meeting.asHost('endMeeting');
    expect(await validate(mvm, `access_token=${token}`)).toEqual(refused('meeting_ended'));
    expect(await hasRoom()).toBe(false);
  });

  test('stays open, empty, for longer than an empty meeting does', async () => {
    const { meeting, service } = await call();
    const [{ emptyTimeout, departureTimeout }] = await service.listRooms([meeting.id]);
    expect(Math.min(emptyTimeout, departureTimeout) * 1000).toBeGreaterThan(EMPTY_MEETING_MS);
  });

  test('is opened again when a token is asked for, and when LiveKit has restarted', async () => {
    const { mvm, meeting, guest, service, hasRoom } = await call();
    await service.deleteRoom(meeting.id);
    await mvm.ok('mediaToken', guest);
    expect(await hasRoom()).toBe(true);

    await service.deleteRoom(meeting.id);
    mvm.livekit.emit('restarted');
    await expect.poll(hasRoom, PATIENCE).toBe(true);
  });
});

test('without LiveKit, media is refused clearly and the rest goes on', async () => {
  const livekit = await startLiveKit();
  onTestFinished(() => livekit.stop());
  const { mvm, meeting, guest, token } = await call({ livekit });
  await livekit.stop();
  expect(await mvm.call('mediaToken', guest)).toEqual(refused('media_unavailable'));
  expect(await validate(mvm, `access_token=${token}`)).toEqual(refused('media_unavailable'));
  expect((await meeting.asHost('endMeeting')).state).toBe('ended');
  expect(mvm.logs.join()).not.toContain(token);
});
