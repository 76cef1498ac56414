import { expect, it, vi } from 'vitest';
import { keptChat, setCallEntry } from './call-entry';

vi.mock('@/services/storage', async () => ({
  tabStorage: (await import('@/services/storage/key-value-store')).memoryStore(),
}));

const entryTo = (code) => ({ preview: { code } });

it.each([
  ['the same meeting is entered again', entryTo('first'), 'Draft'],
  ['another meeting is entered', entryTo('second'), null],
  ['the entry is cleared', undefined, null],
])('keeps unsent chat only with its call, when %s', (_, next, kept) => {
  setCallEntry(entryTo('first'));
  keptChat.write('Draft');
  setCallEntry(next);
  expect(keptChat.read()).toBe(kept);
});

it('keeps nothing that a closing call writes late', () => {
  setCallEntry(undefined);
  keptChat.write('Draft');
  expect(keptChat.read()).toBeNull();
});
