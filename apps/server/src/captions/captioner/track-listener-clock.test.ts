import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ArrivalClock } from './track-listener-clock.ts';

const FRAME_MS = 10;

test('times stay right through busy spells, and through silences in which nothing arrives', () => {
  const spell = fc.record({
    kind: fc.constantFrom('flowing', 'busy', 'silent'),
    frames: fc.integer({ min: 1, max: 2000 }),
  });
  const property = fc.property(fc.array(spell), (spells) => {
    let [nowMs, idleMs, worstMs] = [0, 0, 0];
    const clock = new ArrivalClock({ nowMs, idleMs });
    const read = (trueMs) => {
      worstMs = Math.max(worstMs, Math.abs(clock.stamp(FRAME_MS, { nowMs, idleMs }) - trueMs));
    };
    for (const { kind, frames } of spells) {
      const fromMs = nowMs;
      if (kind !== 'flowing') nowMs += frames * FRAME_MS;
      if (kind === 'silent') idleMs += frames * FRAME_MS;
      if (kind === 'busy') for (let i = 0; i < frames; i++) read(fromMs + i * FRAME_MS);
      for (let i = 0; i < (kind === 'flowing' ? frames : 1); i++) {
        nowMs += FRAME_MS;
        idleMs += FRAME_MS / 2;
        read(nowMs - FRAME_MS);
      }
    }
    expect(worstMs).toBeLessThanOrEqual(60);
  });
  fc.assert(property, { seed: 1 });
});

test.each([0.99, 1.01])('follows a track whose frames come every %f of their length', (pace) => {
  const clock = new ArrivalClock({ nowMs: 0, idleMs: 0 });
  const errors = Array.from({ length: 6000 }, (_, frame) => {
    const nowMs = (frame + 1) * FRAME_MS * pace;
    return Math.abs(clock.stamp(FRAME_MS, { nowMs, idleMs: nowMs }) + FRAME_MS - nowMs);
  });
  expect(Math.max(...errors)).toBeLessThan(70);
});
