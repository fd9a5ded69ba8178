import { START_MS } from '../../test/domain-builders';
import { START_UTC } from '../../test/test-services';
import { HOUR_MS } from './instant';
import { isPremium } from './premium';

const SEVEN_DAYS_MS = 7 * 24 * HOUR_MS;

test.each([
  ['exactly 7 days after', SEVEN_DAYS_MS, true],
  ['7 days and 1 ms after', SEVEN_DAYS_MS + 1, false],
  ['exactly 7 days before', -SEVEN_DAYS_MS, true],
  ['7 days and 1 ms before', -SEVEN_DAYS_MS - 1, false],
])('with the clock %s the last check (offsetMs=%i), isPremium is %s', (_, offsetMs, expected) => {
  const entitlement = { premiumActive: true, premiumCheckedAt: START_UTC };

  expect(isPremium(entitlement, START_MS + offsetMs)).toBe(expected);
});

test.each([
  { premiumActive: false, premiumCheckedAt: START_UTC },
  { premiumActive: true, premiumCheckedAt: null },
])('isPremium is false for %j', (entitlement) => {
  expect(isPremium(entitlement, START_MS)).toBe(false);
});
