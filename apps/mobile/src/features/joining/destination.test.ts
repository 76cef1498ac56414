import { expect, it } from 'vitest';
import { serverOrigin } from '@/utils/server-address';
import { toAppLink } from './app-link';
import { destinationOf } from './destination';

const OWN = 'https://meet.example.com';
const OTHER = 'https://other.example.org';
const code = 'ABCDEFGHJ';

it.each(['abc-def-ghj', `${OWN}/j/${code}/?from=line`, `http://meet.example.com/j/${code}`])(
  'takes %s to the app’s own server',
  (pasted) => expect(destinationOf(pasted, OWN)).toEqual({ kind: 'meeting', code, server: OWN }),
);

it('asks before using another server, and agreeing to one is not agreeing to the next', () => {
  const link = `${OTHER}/j/${code}`;
  expect(destinationOf(link, OWN)).toEqual({ kind: 'ask', code, server: OTHER });
  expect(destinationOf(link, undefined).kind).toBe('ask');
  expect(destinationOf(link, OWN, OTHER)).toEqual({ kind: 'meeting', code, server: OTHER });
  expect(destinationOf(link, OWN, 'https://third.example.net').kind).toBe('ask');
});

it('keeps the server of a link that opens the app', () => {
  expect(toAppLink(`${OTHER}/j/abc-def-ghj`)).toBe(`mvm://j/${code}?server=${encodeURIComponent(OTHER)}`);
  expect(toAppLink(`${OTHER}/j/${code}?from=line&FOR=Reading`)).toMatch(/\?server=.+&for=reading$/);
  expect(toAppLink(`mvm://j/${code}`)).toBe(`mvm://j/${code}`);
});

it.each([
  [' Meet.Example.com/path ', OWN],
  ['http://meet.example.com:8443', `${OWN}:8443`],
  ['http://localhost:4000/', 'http://localhost:4000'],
  ['ftp://meet.example.com', undefined],
  ['https://meet.example.com@other.example.org', undefined],
  ['not an address', undefined],
  ['', undefined],
])('reads the server address “%s”, allowing plain HTTP on this device only', (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin);
});
