import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { aLine, aMeeting, aParticipant } from '../testing/records';
import { ScriptedServer } from '../testing/scripted-server';
import { connectionOf } from './call-state';
import { QUIET_RETRY_MS } from './link';

let server: ScriptedServer;
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const state = () => server.call.store.getState();
const connection = () => connectionOf(state());

async function join() {
  void server.call.join();
  await pass(1000);
}

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  server = new ScriptedServer();
});
afterEach(() => vi.useRealTimers());

describe('a link that outlives its meeting', () => {
  it.each([
    [{ endedAs: 'rehearsal' }, 'rehearsal'],
    [{ endedAs: 'deleted' }, 'deleted'],
    [{ endedAs: 'deleted', startedAt: null }, 'cancelled'],
  ])('offers no record after an end with %o', async (how, outcome) => {
    await join();
    server.change({ state: 'ended', ...how });
    expect(state().phase).toEqual({ name: 'over', outcome, attended: undefined });
  });

  it('ends the call of a host who keeps the link, even if the socket’s word is lost', async () => {
    await join();
    server.ports.api.end = async () => aMeeting({ state: 'scheduled', startedAt: null });
    await server.call.endForAll({ keepLink: true });
    expect(state().phase).toMatchObject({ name: 'over', outcome: 'rehearsal' });
  });

  it('does not carry one meeting’s words into the next by Join again', async () => {
    await join();
    server.call.leave();
    server.meeting = aMeeting({ id: 'next week', state: 'scheduled', startedAt: null });
    server.call.comeBack();
    await join();
    expect(state()).toMatchObject({ phase: { name: 'joining' }, successor: { id: 'next week' } });
  });
});

describe('joining', () => {
  it('takes one seat however often Join is tapped, and says how its devices stand', async () => {
    server.call.setDevices({ micOn: true, camOn: false });
    void server.call.join();
    await join();
    expect(state().phase.name).toBe('meeting');
    expect(connection()).toBe('live');
    expect(server.handshakeTimes).toHaveLength(1);
    expect(server.sent).toEqual([['participant.update', { micOn: true, camOn: false, captionLanguage: 'ja' }]]);
  });

  it('stays on Pre-join when the server is out of reach, and can try again', async () => {
    server.online = false;
    await join();
    expect(state().phase).toMatchObject({ name: 'prejoin', failure: { code: 'unreachable' } });
    server.online = true;
    await join();
    expect(state().phase.name).toBe('meeting');
  });

  it('waits for the start and then for the host, asking for no media, and goes on unaided', async () => {
    server.meeting = aMeeting({ state: 'scheduled' });
    server.self = aParticipant({ status: 'waiting' });
    await join();
    expect(state().phase).toMatchObject({ name: 'waiting', awaiting: 'start' });
    server.change({ state: 'live' });
    await pass(1000);
    expect(state().phase).toMatchObject({ name: 'waiting', awaiting: 'admission' });
    expect(server.mediaTokens).toBe(0);

    server.self = aParticipant();
    server.emit('meeting.snapshot', server.snapshot());
    await pass(1000);
    expect(state().phase.name).toBe('meeting');
    expect(server.mediaTokens).toBe(1);
  });

  it('makes no media connection for a reader, even across a drop, until they turn a device on', async () => {
    void server.call.join({ readsOnly: true });
    await pass(1000);
    server.cut();
    server.online = true;
    await pass(5000);
    expect([connection(), server.mediaTokens]).toEqual(['reading', 0]);

    server.call.setDevices({ micOn: true, camOn: false });
    await pass(1000);
    expect([connection(), server.mediaTokens]).toEqual(['live', 1]);
  });

  it('connects media without waiting for the socket', async () => {
    server.ports.openChannel = () => ({ send: async () => ({ ok: true }), close: () => undefined });
    await join();
    expect(state().links).toMatchObject({ events: 'connecting', media: 'up' });
  });

  it('opens nothing for someone who went back while the join was on its way', async () => {
    void server.call.join();
    server.call.leave();
    await pass(1000);
    expect(server.handshakeTimes).toEqual([]);
  });

  it('moves to another caption language when the host takes this one away', async () => {
    await join();
    server.change({ languages: ['en', 'zh'] });
    expect(state().captionLanguage).toBe('en');
  });

  it('offers the new languages if the host has changed them since the preview', async () => {
    server.change({ languages: ['en', 'zh'] });
    await join();
    expect(state()).toMatchObject({ phase: { name: 'prejoin' }, languages: ['en', 'zh'], captionLanguage: 'en' });
    await join();
    expect(state().phase.name).toBe('meeting');
  });

  it('is declined, not removed, while waiting, and barred on trying again', async () => {
    server.self = aParticipant({ status: 'waiting' });
    await join();
    server.emit('participant.update', aParticipant({ status: 'removed' }));
    expect(state().phase.outcome).toBe('declined');
    server.refusal = 'removed';
    server.call.comeBack();
    await join();
    expect(state().phase.outcome).toBe('barred');
  });
});

describe('reconnecting', () => {
  it('retries after 1, 2, 4, 8 and 16 s, then says that it is lost, and Retry tries at once', async () => {
    await join();
    const cutAt = Date.now();
    server.cut();
    await pass(30_999);
    expect(connection()).toBe('reconnecting');
    await pass(4000);
    expect(server.handshakeTimes.slice(1).map((at) => at - cutAt)).toEqual([1000, 3000, 7000, 15_000, 31_000]);
    expect(connection()).toBe('lost');

    server.online = true;
    server.call.retry();
    await pass(1000);
    expect(connection()).toBe('live');
  });

  it.each([37_000, 600_000])('comes back unaided after %i ms, and reports none of its quiet tries', async (ms) => {
    await join();
    server.cut();
    await pass(32_000);
    const shown = new Set();
    const unsubscribe = server.call.store.subscribe(() => shown.add(connection()));
    await pass(ms - 32_000);
    unsubscribe();
    expect([...shown]).toEqual(['lost']);

    server.online = true;
    await pass(QUIET_RETRY_MS + 1000);
    expect(connection()).toBe('live');
    expect(server.reports.filter(({ code }) => code.startsWith('events.'))).toHaveLength(6);
  });

  it('stops its quiet tries on leaving', async () => {
    await join();
    server.cut();
    await pass(60_000);
    server.call.leave();
    const tries = server.handshakeTimes.length;
    await pass(60_000);
    expect(server.handshakeTimes).toHaveLength(tries);
  });

  it('reports each failure once the network is back, with nothing personal', async () => {
    await join();
    server.cut();
    await pass(2000);
    expect(server.reports).toEqual([]);
    server.online = true;
    await pass(5000);
    expect(server.reports.map(({ kind, code }) => `${kind} ${code}`)).toEqual([
      'network events.transport_close',
      'media media.dropped',
      'network events.unreachable',
      'media media.unreachable',
    ]);
    expect(JSON.stringify(server.reports)).not.toMatch(/Yuki|secret|192/);
  });

  it('still reports when the network returns only after leaving', async () => {
    await join();
    server.cut();
    await pass(60_000);
    server.call.leave();
    await pass(60_000);
    server.online = true;
    await pass(60_000);
    expect(server.reports.map(({ code }) => code)).toContain('events.transport_close');
  });

  it('reports captions that are unavailable, once', async () => {
    await join();
    server.emit('caption.status', 'unavailable');
    server.emit('meeting.snapshot', { ...server.snapshot(), captionStatus: 'unavailable' });
    await pass(1000);
    expect(server.reports).toMatchObject([{ kind: 'caption', code: 'captions.unavailable' }]);
  });

  it('renews media after a silence that only the socket noticed', async () => {
    await join();
    for (const { onDown } of [...server.channels]) onDown('ping_timeout');
    await pass(2000);
    expect([connection(), server.mediaTokens]).toEqual(['live', 2]);
  });

  it('misses no line when a request is answered while the socket is down', async () => {
    await join();
    for (const { onDown } of [...server.channels]) onDown('transport_close');
    void server.call.changeSettings({ autoAdmit: false });
    await pass(500);
    server.say(aLine());
    await pass(2000);
    expect(server.call.captions.finalLines()).toEqual([aLine()]);
  });

  it('keeps captions coming where media is blocked', async () => {
    server.mediaWorks = false;
    await join();
    expect(connection()).toBe('captions_only');
    await pass(60_000);
    server.say(aLine());
    expect(connection()).toBe('captions_only');
    expect(server.call.captions.finalLines()).toEqual([aLine()]);
  });

  it('says that the connection is lost when media that worked has spent its retries', async () => {
    await join();
    server.mediaWorks = false;
    server.dropMedia('dropped');
    await pass(34_000);
    expect([connection(), server.mediaTokens]).toEqual(['lost', 6]);
    server.mediaWorks = true;
    await pass(QUIET_RETRY_MS);
    expect(connection()).toBe('live');
  });

  it.each([
    ['publish_failed', 'lost', 6],
    ['dropped', 'live', 11],
  ])('after ten times "%s" on a connection that came up, is %s', async (code, expected, connections) => {
    await join();
    for (let round = 0; round < 10; round++) {
      server.dropMedia?.(code);
      await pass(20_000);
    }
    expect([connection(), server.mediaTokens]).toEqual([expected, connections]);
  });

  it('lets no late event of an old connection touch the new one', async () => {
    await join();
    const [old] = server.channels;
    server.cut();
    server.online = true;
    await pass(2000);
    old.onDown('transport_close');
    old.handlers['seat.replaced']();
    expect(state().phase.name).toBe('meeting');
    expect(connection()).toBe('live');
  });

  it('ends with the server’s transcript and one connection, whatever was said and cut in between', async () => {
    const step = fc.oneof(
      { weight: 4, arbitrary: fc.record({ say: fc.nat(9) }) },
      { weight: 1, arbitrary: fc.record({ partial: fc.nat(9) }) },
      { weight: 4, arbitrary: fc.record({ wait: fc.constantFrom(10, 50, 60, 100, 1000, 1060, 40_000) }) },
      { weight: 3, arbitrary: fc.constantFrom({ cut: true }, { mend: true }, { mend: true, retry: true }) },
    );
    const property = fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
      vi.clearAllTimers();
      server = new ScriptedServer();
      await join();
      for (const [index, { say, partial, wait, cut, mend, retry }] of steps.entries()) {
        const line = (number) => aLine({ id: `line-${number}`, offsetMs: number, sourceText: `take ${index}` });
        if (say !== undefined) server.say(line(say));
        if (partial !== undefined) server.emit('caption.partial', { ...line(partial), isFinal: false });
        if (cut) server.cut();
        if (mend) server.online = true;
        if (retry) server.call.retry();
        await pass(wait ?? 0);
        expect(server.channels.size).toBeLessThanOrEqual(1);
      }
      server.online = true;
      server.call.retry();
      await pass(60_000);
      const stored = [...server.lines.values()].map(({ line }) => line).sort((a, b) => a.offsetMs - b.offsetMs);
      expect(server.call.captions.finalLines()).toEqual(stored);
      expect(connection()).toBe('live');
    });
    await fc.assert(property, { seed: 20_270, numRuns: 200 });
  });
});

describe('the end', () => {
  const refusedOnReturn = (code) => () => {
    server.cut();
    Object.assign(server, { online: true, refusal: code });
  };

  it.each([
    ['removed', 'removal', () => server.emit('participant.update', aParticipant({ status: 'removed' })), false],
    ['removed', 'removal while offline', refusedOnReturn('removed'), false],
    ['refused', 'an expired token', refusedOnReturn('unauthorized'), false],
    ['replaced', 'a second tab', () => server.emit('seat.replaced'), false],
    ['replaced', 'eviction from media', () => server.dropMedia('replaced'), false],
    ['ended', 'an end while offline', refusedOnReturn('meeting_ended'), true],
    ['ended', 'End for all', () => void server.call.endForAll(), true],
    ['left', 'leaving', () => server.call.leave(), true],
  ])('is "%s" after %s, and leaves nothing running', async (outcome, _, cause, mayRead) => {
    await join();
    cause();
    await pass(5000);
    expect(state().phase).toMatchObject({ name: 'over', outcome });
    expect(state().phase.attended !== undefined).toBe(mayRead);
    expect([server.channels.size, server.dropMedia, vi.getTimerCount()]).toEqual([0, undefined, 0]);
  });

  it('tells the server of leaving before it hangs up, and can come back', async () => {
    await join();
    server.call.leave();
    expect(server.channels.size).toBe(1);
    await pass(1000);
    expect(server.sent.at(-1)).toEqual(['participant.leave', {}]);
    server.call.comeBack();
    await join();
    expect(connection()).toBe('live');
  });

  it('leaves no gap after Leave, Save and Join again', async () => {
    const line = (id, offsetMs, sourceText = id) => aLine({ id, offsetMs, sourceText });
    await join();
    server.say(line('before', 0));
    server.call.leave();
    await pass(1000);
    server.say(line('after', 1));
    server.say(line('before', 0, 'corrected'));
    server.hiddenLines.add('after');
    void server.call.completeTranscript();
    await pass(1000);
    expect(server.call.captions.finalLines()).toEqual([line('before', 0, 'corrected')]);

    server.hiddenLines.clear();
    server.call.comeBack();
    await join();
    expect(server.call.captions.finalLines()).toEqual([line('before', 0, 'corrected'), line('after', 1)]);
  });

  it('says when the transcript could not be completed', async () => {
    await join();
    server.call.leave();
    server.online = false;
    const failure = server.call.completeTranscript().catch(({ code }) => code);
    await pass(1000);
    expect(await failure).toBe('unreachable');
  });

  it('gives the duration, and a transcript with the lines that were finished after the end', async () => {
    await join();
    server.change({ state: 'ended', endedAt: new Date(90_000).toISOString() });
    server.say(aLine());
    void server.call.completeTranscript();
    await pass(1000);
    expect(state().phase.attended.durationMs).toBe(90_000);
    expect(server.call.captions.finalLines()).toEqual([aLine()]);
  });
});
