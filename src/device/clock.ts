import { Weekday, getCalendars } from 'expo-localization';

import type { Clock } from '../services/clock';

export const clock: Clock = {
  getNowMs: () => Date.now(),

  getTimeSettings() {
    // The fields are nullable for browsers only; iOS and Android always report them.
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? true,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
