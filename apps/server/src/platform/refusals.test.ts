import { expect, test, vi } from 'vitest';
import { asRefusal } from './refusals.ts';

test.each([
  ['ENOSPC', 'storage_full'],
  ['SQLITE_FULL', 'storage_full'],
  ['EIO', 'internal'],
])('%s is logged for the operator, and answered with %s', (code, answer) => {
  const log = { error: vi.fn() };
  expect(asRefusal(Object.assign(new Error(), { code }), log).code).toBe(answer);
  expect(log.error).toHaveBeenCalledOnce();
});
