import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clipPath, readAll } from '../testing/clips.ts';
import { joinAudio, samplesIn } from '../voice/audio.ts';
import { loadVoiceDetectors, STEP_MS } from '../voice/detector.ts';
import { Room } from './room.ts';

const newDetector = await loadVoiceDetectors();
const silence = (ms) => new Float32Array(samplesIn(ms));
const lower = (pcm, db) => pcm.map((sample) => sample * 10 ** (-db / 20));
const after = (ms, pcm) => joinAudio([silence(ms), pcm]);
const mix = (...sounds) =>
  Float32Array.from({ length: Math.max(...sounds.map((pcm) => pcm.length)) }, (_, i) =>
    sounds.reduce((sum, pcm) => sum + (pcm[i] ?? 0), 0),
  );
const levelled = (pcm) => lower(pcm, 10 * Math.log10(pcm.reduce((sum, x) => sum + x * x, 0) / pcm.length) + 25);
const [en, ja] = await Promise.all(['en.wav', 'ja.wav'].map(async (name) => levelled(await readAll(clipPath(name)))));

/** As heard across a room, with reflections. */
const across = (pcm, db) =>
  lower(mix(pcm, ...[13, 29, 47, 71, 113, 167].map((ms) => after(ms, lower(pcm, 7 + ms / 8)))), db + 2);
/** The same words at the same pace, in a voice that is a fifth higher. */
const higher = (pcm, grain = samplesIn(40)) =>
  pcm.map((_, i) => pcm[i - (i % grain) + Math.round((i % grain) * 1.5)] ?? 0);

/** Plays each sound into a seat of one room, and gives what came out of each. */
async function play(...sounds) {
  const room = new Room();
  const length = Math.max(...sounds.map((pcm) => pcm.length)) + samplesIn(1000);
  let now = 0;
  const seats = [];
  for (const pcm of sounds) {
    const [steps, out] = [[], []];
    for await (const step of newDetector()(mix(pcm, new Float32Array(length)))) steps.push(step);
    const seat = room.join((step, offsetMs) => {
      const wasSpeech = steps[out.length].isSpeech;
      out.push({ ...step, wasSpeech, offsetMs, heldMs: now * STEP_MS - offsetMs, isFar: seat.isFar });
    });
    seats.push({ steps, out, seat });
  }
  for (; now < seats[0].steps.length; now++) for (const { seat, steps } of seats) seat.hear(steps[now], now * STEP_MS);
  return seats.map(({ out }) => out.filter((step) => step.wasSpeech));
}

const keptShare = (steps) => steps.filter((step) => step.isSpeech).length / steps.length;

describe('one voice in several microphones', () => {
  const lags = [-290, 0, 45, 290];
  test.each([6, 12, 20].flatMap((db) => lags.map((lagMs) => [db, lagMs])))(
    'stays with the nearer, when the other is %i dB lower and %i ms later',
    async (db, lagMs) => {
      const [far, near] = await play(after(400 + lagMs, across(en, db)), after(400, en));
      expect([keptShare(near), keptShare(far)]).toEqual([1, 0]);
      expect(far.every((step) => step.voice === 0)).toBe(true);
    },
  );

  test.each(lags)('stays with exactly one of three that are as loud, %i ms apart', async (lagMs) => {
    const seats = await play(after(400, ja), after(400 + lagMs, ja), after(400 + lagMs / 2, ja));
    expect(seats.map(keptShare).sort()).toEqual([0, 0, 1]);
  });

  test('stays with the nearest of three, though it comes last', async () => {
    const seats = await play(after(100, across(ja, 20)), after(200, across(ja, 12)), after(350, ja));
    expect(seats.map(keptShare)).toEqual([0, 0, 1]);
  });

  test.each([-250, 250])('follows two people in one room who take turns, %i ms apart', async (lagMs) => {
    const [first, second] = await play(
      after(400, mix(en, after(3500, across(ja, 12)))),
      after(400 + lagMs, mix(across(en, 12), after(3500, ja))),
    );
    const turns = (steps) => [false, true].map((isLate) => steps.filter((step) => step.offsetMs > 3500 === isLate));
    expect([...turns(first), ...turns(second)].map(keptShare)).toEqual([1, 0, 0, 1]);
  });

  test.each([900, 2000])("leaves the far person's own words, which start %i ms into the echo", async (ms) => {
    const [[own], [near, far]] = [await play(after(ms, ja)), await play(en, mix(across(en, 12), after(ms, ja)))];
    expect(keptShare(near)).toBe(1);
    expect(keptShare(far.filter((step) => step.offsetMs >= own[0].offsetMs))).toBeGreaterThan(0.95);
    expect(keptShare(far.filter((step) => step.offsetMs < ms - 200))).toBe(0);
  });
});

test.each([
  ['are as loud', ja],
  ['differ by 20 dB', lower(ja, 20)],
  ['say the same words', lower(higher(en), 6)],
])('two people who talk at once keep everything, when they %s', async (_, other) => {
  expect((await play(en, other)).map(keptShare)).toEqual([1, 1]);
});

test('a microphone that is alone is never held', async () => {
  const [steps] = await play(en);
  expect(new Set(steps.map((step) => step.heldMs))).toEqual(new Set([0]));
});

test('the nearer microphone is held only as its speech starts', async () => {
  const [near] = await play(after(200, ja), after(300, across(ja, 12)));
  const held = near.filter((step) => step.heldMs > 0);
  expect(Math.max(...held.map((step) => step.offsetMs + step.heldMs))).toBeLessThan(near[0].offsetMs + 500);
});

test('a person who talks at their usual level is not held after their first syllable, even while another talks', async () => {
  const [steps] = await play(mix(en, after(3000, en)), after(3000, ja));
  expect(steps.filter((step) => step.offsetMs > 3500 && step.heldMs > 0).map((step) => step.offsetMs)).toEqual([]);
});

test('talk that is much fainter than the nearest voice is far', async () => {
  const [near, faint] = await play(en, after(1500, lower(ja, 20)));
  expect(near.some((step) => step.isFar)).toBe(false);
  expect(faint.every((step) => step.isFar)).toBe(true);
});

test('every step comes out once and in order, whatever the seats and their clocks do', () => {
  const event = fc.record({
    seat: fc.nat(2),
    jumpMs: fc.constantFrom(0, 0, 0, 0, 40, -100, 9000),
    steps: fc.nat(30),
    db: fc.constantFrom(0, 12, 200),
    isSpeech: fc.boolean(),
    flushes: fc.boolean(),
  });
  const property = fc.property(fc.array(event, { minLength: 6 }), (events) => {
    const room = new Room();
    const seats = [0, 1, 2].map(() => {
      const out = [];
      return { out, sent: [], offsetMs: 0, seat: room.join(({ pcm }, offsetMs) => out.push([pcm, offsetMs])) };
    });
    for (const { seat, jumpMs, steps, db, isSpeech, flushes } of events) {
      const one = seats[seat];
      one.offsetMs += jumpMs;
      for (let i = 0; i < steps; i++) {
        const from = (one.sent.length % 40) * samplesIn(STEP_MS);
        const pcm = lower(en.subarray(from, from + samplesIn(STEP_MS)), db);
        one.sent.push([pcm, (one.offsetMs += STEP_MS)]);
        one.seat.hear({ pcm, isSpeech, voice: Number(isSpeech) }, one.offsetMs);
        expect((one.sent.length - one.out.length) * STEP_MS).toBeLessThan(700);
      }
      if (!flushes) continue;
      one.seat.flush();
      expect(one.out.length).toBe(one.sent.length);
    }
    for (const { seat, sent, out } of seats) {
      expect(room.isEmpty).toBe(false);
      seat.leave();
      expect(out.map(([pcm, offsetMs], i) => pcm === sent[i][0] && offsetMs)).toEqual(sent.map(([, ms]) => ms));
    }
    expect(room.isEmpty).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
