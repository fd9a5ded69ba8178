import dayjs from 'dayjs';

import { getDayStartMs, getWallClock } from './time-zone';

test.each([
  ['is 14 hours ahead of UTC', 'Pacific/Kiritimati', '2027-01-11', '2027-01-10T10:00:00.000Z'],
  ['is 11 hours behind UTC', 'Pacific/Pago_Pago', '2027-01-11', '2027-01-11T11:00:00.000Z'],
  ['changed its offset the day before', 'Europe/Berlin', '2027-03-29', '2027-03-28T22:00:00.000Z'],
  ['skips midnight', 'America/Havana', '2024-03-10', '2024-03-10T05:00:00.000Z'],
  ['repeats midnight', 'America/Havana', '2024-11-03', '2024-11-03T04:00:00.000Z'],
  [
    'repeats the hour before midnight',
    'America/Santiago',
    '2024-04-07',
    '2024-04-07T04:00:00.000Z',
  ],
])('getDayStartMs returns the first instant in a zone that %s', (_, timeZone, day, expected) => {
  expect(new Date(getDayStartMs(dayjs.utc(day), timeZone)).toJSON()).toBe(expected);
});

test('getWallClock uses the default zone of the engine for an unknown id', () => {
  const instantMs = Date.parse('2027-01-11T12:05:00Z');
  const defaultZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(getWallClock(instantMs, 'Mars/Olympus')).toEqual(getWallClock(instantMs, defaultZone));
});
