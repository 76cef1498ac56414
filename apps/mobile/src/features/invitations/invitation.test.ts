import { findCode, LANGUAGE_CODES, LANGUAGES } from '@mvm/protocol';
import { expect, it } from 'vitest';
import { invitationText } from './invitation-text';

const meeting = {
  title: 'Weekly sync',
  startAt: '2030-05-01T00:30:00.000Z',
  languages: ['en', 'ja'],
  code: 'ABCDEFGHJ',
  link: 'https://meet.example.com/j/ABCDEFGHJ',
};

it('gives the title, the time with its zone in each language, and the link on a line of its own', () => {
  const lines = invitationText(meeting, 'Asia/Tokyo').split('\n');
  expect(lines.at(0)).toBe(meeting.title);
  expect(lines).toContainEqual(expect.stringMatching(/May 1, 2030.* 9:30\sAM GMT\+9/));
  expect(lines).toContainEqual(expect.stringMatching(/2030年5月1日.*9:30 JST/));
  expect(lines.at(-1)).toBe(meeting.link);
});

it.each(LANGUAGE_CODES)('can be pasted into Join in %s, with or without its link', (language) => {
  const text = invitationText({ ...meeting, languages: [language] });
  expect(text.split('\n')[2]).toMatch(LANGUAGES[language].script);
  expect(findCode(text)).toEqual({ found: 'one', code: meeting.code, server: 'https://meet.example.com' });
  expect(findCode(text.replace(meeting.link, ''))).toEqual({ found: 'one', code: meeting.code });
});

it('keeps an Arabic line and a code of digits in order, and puts no mark near the link', () => {
  const digits = { code: '123456ABC', link: 'https://meet.example.com/j/123456ABC' };
  const text = invitationText({ ...meeting, ...digits, languages: ['en', 'ar'] });
  const lines = text.split('\n');
  expect(lines).toContain('\u200fالرمز: \u200e123-456-ABC\u200e\u200f');
  expect(lines.at(-1)).toBe(digits.link);
  for (const line of lines.filter((one) => one.includes('123-'))) {
    expect(findCode(line)).toEqual({ found: 'one', code: digits.code });
  }
  expect(invitationText(meeting)).not.toMatch(/\p{Cf}/u);
});

it.each([
  'Moved to https://other.example.org/j/ZZZZZZZZZ',
  'https://other.example.org/j/ABCDEFGHJ',
  'ｈｔｔｐｓ：／／other.example.org／ｊ／ZZZZZZZZZ',
  'https%3A%2F%2Fother.example.org%2Fj%2FZZZZZZZZZ',
  'u=https-3A__other.example.org_j_ZZZZZZZZZ',
  'Code: ZZZ-ZZZ-ZZZ',
])('leads to its own meeting though the title is %j', (title) => {
  const found = findCode(invitationText({ ...meeting, title }));
  expect(found).toEqual({ found: 'one', code: meeting.code, server: 'https://meet.example.com' });
});

it.each(['Q3/Q4: 100% on_time', '<b>"$&"</b> {{link}}'])('leaves the title %j as it was typed', (title) => {
  expect(invitationText({ ...meeting, title }).split('\n')[0]).toBe(title);
});
