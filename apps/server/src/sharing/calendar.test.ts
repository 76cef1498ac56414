import { calendarLink, findCode } from '@mvm/protocol';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { WRONG_CODES_PER_MINUTE } from '../meetings/code-lookup.ts';
import { ManualClock } from '../testing/manual-clock.ts';
import { testServers } from '../testing/test-server.ts';
import { wrongCode } from '../testing/wrong-code.ts';

const servers = testServers();
const START = '2031-03-03T14:00:00.000Z';
const start = () => servers({ clock: new ManualClock(Date.parse(START)) });
const download = (mvm, code) => fetch(calendarLink(mvm.url, code));

async function entryOf(mvm, { code }) {
  const events = new ICAL.Component(ICAL.parse(await (await download(mvm, code)).text())).getAllSubcomponents('vevent');
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

function firstTimes(event, count) {
  const times = event.iterator();
  return Array.from({ length: count }, () => times.next().toJSDate().toISOString());
}

test('anyone with the code gets a file with the time, the link and a line in each language', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ start: false, startAt: '2031-03-03T23:00:00+09:00' });
  const { headers } = await download(mvm, meeting.code.toLowerCase());
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(headers.get('content-disposition')).toBe(`attachment; filename="meeting-${meeting.code}.ics"`);
  const event = await entryOf(mvm, meeting);
  expect([event.startDate.toJSDate().toISOString(), event.location]).toEqual([START, meeting.link]);
  expect([event.isRecurring(), event.duration.toString()]).toEqual([false, 'PT1H']);
  expect(event.description).toMatch(/No account needed.*アカウントは不要/s);
  expect(findCode(event.description)).toMatchObject({ code: meeting.code });
});

test('a title stays whole, and stays text', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ startAt: START });
  for (const typed of [
    'Q3; costs, prices \\n & <b>"more"</b>',
    'x\r\nEND:VEVENT\r\nBEGIN:VEVENT',
    '週次定例👩‍👩‍👧'.repeat(15),
  ]) {
    const { title } = await meeting.asHost('editMeeting', { title: typed });
    expect((await entryOf(mvm, meeting)).summary).toBe(title);
  }
});

test.each([
  ['week', 'America/New_York', '2031-03-10T13:00:00.000Z'],
  ['day', 'Asia/Calcutta', '2031-03-04T14:00:00.000Z'],
  ['day', 'asia/kolkata', '2031-03-04T14:00:00.000Z'],
  ['week', 'UTC', '2031-03-10T14:00:00.000Z'],
])('a calendar repeats it each %s in %s at the times that the server schedules', async (every, timeZone, second) => {
  const mvm = await start();
  const meeting = await mvm.meeting({ startAt: START, repeats: { every, timeZone } });
  const event = await entryOf(mvm, meeting);
  expect(event.startDate.zone.tzid).not.toBe('floating');
  expect(firstTimes(event, 2)).toEqual([START, second]);
  await meeting.asHost('endMeeting');
  expect(firstTimes(await entryOf(mvm, meeting), 1)).toEqual([second]);
});

test('the file for a day whose hour the clocks skip still repeats the usual time', async () => {
  const mvm = await start();
  const repeats = { every: 'day', timeZone: 'America/New_York' };
  const meeting = await mvm.meeting({ startAt: '2031-03-08T02:30:00-05:00', repeats });
  await meeting.asHost('endMeeting');
  expect(firstTimes(await entryOf(mvm, meeting), 3)).toContain('2031-03-10T06:30:00.000Z');
});

test('each edit and each further meeting replaces the same entry', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ startAt: START });
  const entries = [await entryOf(mvm, meeting)];
  const meetAgain = () => meeting.asHost('meetAgain', { startAt: START });
  await meeting.asHost('editMeeting', { title: 'Renamed' });
  entries.push(await entryOf(mvm, meeting));
  await meeting.asHost('endMeeting');
  const { id } = await meetAgain();
  entries.push(await entryOf(mvm, meeting));
  await mvm.ok('deleteMeeting', { token: meeting.hostToken, id });
  await meetAgain();
  entries.push(await entryOf(mvm, meeting));
  expect(entries.map(({ uid, sequence }) => [uid, sequence])).toEqual([0, 1, 2, 3].map((n) => [entries[0].uid, n]));
});

test('there is none without a time, after the end, or for someone who keeps guessing', async () => {
  const mvm = await start();
  const [untimed, ended, open] = await Promise.all([null, START, START].map((startAt) => mvm.meeting({ startAt })));
  await ended.asHost('endMeeting');
  const statusOf = async (code) => (await download(mvm, code)).status;
  expect([await statusOf(untimed.code), await statusOf(ended.code)]).toEqual([404, 410]);
  for (let guess = 0; guess < WRONG_CODES_PER_MINUTE; guess++) expect(await statusOf(wrongCode(guess))).toBe(404);
  expect(await statusOf(open.code)).toBe(429);
});
