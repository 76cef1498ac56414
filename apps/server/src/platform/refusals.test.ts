import { expect, test, vi } from 'vitest';
import { asRefusal } from './refusals.ts';

test.each([
  [{ code: 'ENOSPC' }, 'storage_full'],
  [{ code: 'ERR_SQLITE_ERROR', message: 'database or disk is full' }, 'storage_full'],
  [{ code: 'EIO' }, 'internal'],
])('%j is logged for the operator, and answered with %s', (fields, answer) => {
  const log = { error: vi.fn() };
  expect(asRefusal(Object.assign(new Error(), fields), log).code).toBe(answer);
  expect(log.error).toHaveBeenCalledOnce();
});
