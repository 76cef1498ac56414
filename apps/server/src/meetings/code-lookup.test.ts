import { formatCode } from '@mvm/protocol';
import { expect, test } from 'vitest';
import { refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { wrongCode } from '../testing/wrong-code.ts';
import { WRONG_CODES_PER_MINUTE } from './code-lookup.ts';

const start = testServers();
const preview = (mvm, code, token?) => mvm.call('previewMeeting', { token, body: { code } });
const guess = (mvm, count, token?) =>
  Promise.all(Array.from({ length: count }, (_, number) => preview(mvm, wrongCode(number), token)));

test('a crowd that opens one mistyped link, however it is written, locks nobody out', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  await guess(mvm, WRONG_CODES_PER_MINUTE - 2);
  const code = wrongCode(1000);
  const forms = [code, code.toLowerCase(), formatCode(code), `${mvm.url}/j/${code}`];
  const answers = await Promise.all(Array.from({ length: 60 }, (_, at) => preview(mvm, forms[at % forms.length])));
  for (const answer of answers) expect(answer).toEqual(refused('meeting_not_found'));
  expect((await mvm.tryJoin(meeting)).status).toBe(200);
});

test('past the limit, a host and a seat still reach their own meeting, and learn nothing of any other', async () => {
  const mvm = await start();
  const [own, other] = [await mvm.meeting(), await mvm.meeting()];
  const seat = await mvm.join(own);
  // Neither token buys more guesses, nor does sending them all at once.
  const answers = await guess(mvm, 2 * WRONG_CODES_PER_MINUTE, own.hostToken);
  expect(answers.filter(({ body }) => body.code === 'meeting_not_found')).toHaveLength(WRONG_CODES_PER_MINUTE);

  expect((await mvm.join(own, { token: own.hostToken })).participant.role).toBe('host');
  expect((await mvm.join(own, { seatToken: seat.token })).participant.id).toBe(seat.participant.id);
  for (const token of [own.hostToken, seat.token]) expect((await preview(mvm, own.code, token)).status).toBe(200);

  for (const code of [other.code, wrongCode(0), wrongCode(1000)]) {
    for (const token of [undefined, 'made-up', own.hostToken, seat.token])
      expect(await preview(mvm, code, token)).toEqual(refused('rate_limited'));
    expect(await mvm.tryJoin({ code }, { seatToken: seat.token })).toEqual(refused('rate_limited'));
  }
});
