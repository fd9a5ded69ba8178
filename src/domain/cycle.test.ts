import { isValidDuration } from './cycle';

test.each([
  [59, false],
  [60, true],
  [35_940, true],
  [35_941, false],
  [NaN, false],
])('isValidDuration(%d) is %s', (durationSec, expected) => {
  expect(isValidDuration(durationSec)).toBe(expected);
});
