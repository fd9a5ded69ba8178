import {
  formatCountdown,
  formatDuration,
  formatSpokenDuration,
  formatTimeAgo,
} from './duration-format';

test.each([
  [-1, 'Done'],
  [0, 'Done'],
  [1, '0:01'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [35_940, '9:59:00'],
])('formatCountdown(%i) is %j', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});

test.each([
  [60, '1 min'],
  [7200, '2 h'],
  [5400, '1 h 30 min'],
])('formatDuration(%i) is %j', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [1, '1 minute'],
  [61, '2 minutes'],
  [3541, '1 hour'],
  [7260, '2 hours 1 minute'],
])('formatSpokenDuration(%i) is %j', (durationSec, expected) => {
  expect(formatSpokenDuration(durationSec)).toBe(expected);
});

test.each([
  [-3600, 'just now'],
  [59, 'just now'],
  [60, '1 min ago'],
  [86_399, '23 h 59 min ago'],
  [86_400, '1 day ago'],
])('formatTimeAgo after %i s is %j', (elapsedSec, expected) => {
  expect(formatTimeAgo(0, elapsedSec * 1000)).toBe(expected);
});
