import { getCalendars } from 'expo-localization';

import { clock } from './clock';

jest.mock('expo-localization');

function setCalendar(fields) {
  const calendar = { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2, ...fields };
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

test('getNowMs returns the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_800_000_000_000);

  expect(clock.getNowMs()).toBe(1_800_000_000_000);
});

test('getTimeSettings reads the zone again on every call', () => {
  setCalendar({ timeZone: 'Europe/Berlin' });
  clock.getTimeSettings();

  setCalendar({ timeZone: 'Asia/Kathmandu' });

  expect(clock.getTimeSettings().timeZone).toBe('Asia/Kathmandu');
});

test('getTimeSettings reports a 12-hour clock', () => {
  setCalendar({ uses24hourClock: false });

  expect(clock.getTimeSettings().uses24HourClock).toBe(false);
});

test.each([
  { name: 'Sunday', firstWeekday: 1, expected: 0 },
  { name: 'Monday', firstWeekday: 2, expected: 1 },
  { name: 'Saturday', firstWeekday: 7, expected: 6 },
])('getTimeSettings numbers $name as $expected', ({ firstWeekday, expected }) => {
  setCalendar({ firstWeekday });

  expect(clock.getTimeSettings().firstWeekday).toBe(expected);
});
