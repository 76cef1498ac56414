import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInRanges, readRange } from '../../platform/network.ts';
import { liveKitConfig } from './config.ts';

test("TURN is denied every address but the media's own", () => {
  fc.assert(
    fc.property(fc.ipV4(), fc.ipV4(), (ip, other) => {
      const { turn } = liveKitConfig({ url: 'http://127.0.0.1:7880' }, { ip, port: 7882, turn: {} });
      const isDenied = isInRanges(turn.deny_peer_cidrs.map(readRange).filter(Boolean));
      const neighbour = ip.replace(/\d+$/, (last) => last ^ 1);
      expect([ip, neighbour, other].map(isDenied)).toEqual([false, true, other !== ip]);
    }),
  );
});
