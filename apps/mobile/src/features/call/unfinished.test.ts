import { expect, it } from 'vitest';
import { unfinishedOf } from './unfinished';

const upload = (status) => ({ uploads: [{ status }] });

it.each([
  [{}, []],
  [{ isSaved: false }, ['unsavedNote']],
  [{ draft: ' \n' }, []],
  [{ draft: 'Bye' }, ['unsentChat']],
  [{ messages: [{ status: 'pending' }] }, ['unsentChat']],
  [{ messages: [{ status: 'failed' }], ...upload({ name: 'sending' }) }, ['unsentChat', 'unsentFile']],
  [upload({ name: 'failed', canRetry: true }), ['unsentFile']],
  [upload({ name: 'failed', canRetry: false }), []],
])('with %j, leaving would lose %j', (changes, expected) => {
  const state = { isSaved: true, draft: '', messages: [{ status: 'sent' }], uploads: [], ...changes };
  expect(unfinishedOf(state, state, state)).toEqual(expected);
});
