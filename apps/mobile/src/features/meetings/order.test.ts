import { expect, it } from 'vitest';
import { orderMeetings } from './order';

const at = (time) => `2030-05-01T${time}:00Z`;
const meeting = (id, fields) => ({ id, state: 'scheduled', startAt: null, createdAt: at('00:00'), ...fields });

it('puts live meetings first, then the soonest, and the ended ones apart', () => {
  const { upcoming, ended } = orderMeetings(
    [
      meeting('ended early', { state: 'ended', endedAt: at('01:00') }),
      meeting('missed', { startAt: at('06:00') }),
      meeting('untimed'),
      meeting('untimed, newer', { createdAt: at('02:00') }),
      meeting('tonight', { startAt: at('20:00') }),
      meeting('running late', { startAt: at('11:50') }),
      meeting('ended lately', { state: 'ended', endedAt: at('09:00') }),
      meeting('live', { state: 'live', startAt: at('23:00') }),
    ],
    Date.parse(at('12:00')),
  );
  expect(upcoming.map(({ id }) => id)).toEqual([
    'live',
    'running late',
    'tonight',
    'untimed, newer',
    'untimed',
    'missed',
  ]);
  expect(ended.map(({ id }) => id)).toEqual(['ended lately', 'ended early']);
});
