import { buildLocalTime } from '../../test/domain-builders';
import { formatDay, formatTimeAndDay } from './time-format';

test.each([
  ['2027-01-11T22:59:59Z', '23:59'],
  ['2027-01-11T23:00:00Z', '00:00 tomorrow'],
  ['2027-01-10T22:50:00Z', '23:50 yesterday'],
  ['2027-01-07T13:35:00Z', '14:35, 7 Jan'],
  ['2026-12-31T13:35:00Z', '14:35, 31 Dec 2026'],
])('on 11 January 2027 in Berlin, formatTimeAndDay(%s) is %j', (instantUtc, expected) => {
  expect(formatTimeAndDay(Date.parse(instantUtc), buildLocalTime())).toBe(expected);
});

test.each([
  ['2027-01-10T23:00:00Z', 'Today'],
  ['2027-01-10T22:59:59Z', 'Yesterday'],
  ['2027-01-07T12:00:00Z', 'Thursday 7 January'],
  ['2026-12-31T12:00:00Z', 'Thursday 31 December 2026'],
])('on 11 January 2027 in Berlin, formatDay(%s) is %j', (instantUtc, expected) => {
  expect(formatDay(Date.parse(instantUtc), buildLocalTime())).toBe(expected);
});

test.each([
  ['a 25-hour day', '2027-10-30T22:10:00Z', '2027-10-31T22:50:00Z', 'Today'],
  ['a 23-hour day', '2027-03-27T22:50:00Z', '2027-03-28T22:10:00Z', 'Saturday 27 March'],
])('formatDay counts calendar days across %s', (_, instantUtc, nowUtc, expected) => {
  expect(formatDay(Date.parse(instantUtc), buildLocalTime(nowUtc))).toBe(expected);
});
