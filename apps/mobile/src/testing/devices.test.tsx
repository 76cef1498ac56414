import { expect, jest, test } from '@jest/globals';
import { joinAsGuest, tap } from './app';
import { phone } from './phone/phone';

test('WebRTC is left holding only the tracks in use, however often the camera is turned off and on', async () => {
  await joinAsGuest();
  // livekit-client adds one listener twice as it opens a camera anew, and WebRTC warns of that.
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const first = [...phone.captures.keys()];
  for (let round = 0; round < 2; round++) {
    await tap('Turn off camera');
    await tap('Turn on camera');
  }
  expect([...phone.captures.values()].sort()).toEqual(['audio', 'video']);
  expect([...phone.captures.keys()]).not.toEqual(first);
  expect(phone.unreleasedTracks).toEqual(new Set(phone.captures.keys()));

  await tap('Leave');
  await tap('Leave');
  expect(phone.unreleasedTracks.size).toBe(0);
  expect(warn.mock.calls.filter(([text]) => !String(text).includes('added already'))).toEqual([]);
});
