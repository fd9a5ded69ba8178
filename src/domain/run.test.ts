import { END_MS, START_MS, buildRun } from '../../test/domain-builders';
import { HOUR_MS } from './instant';
import { getProgress, getRemainingSec, isDue } from './run';

test.each([
  [-1, false],
  [0, true],
])('%i ms from the planned end, isDue is %s', (offsetMs, expected) => {
  expect(isDue(buildRun(), END_MS + offsetMs)).toBe(expected);
});

test.each([
  [-1001, 2],
  [-1, 1],
  [0, 0],
  [HOUR_MS, 0],
])('%i ms from the planned end, getRemainingSec is %i', (offsetMs, expected) => {
  expect(getRemainingSec(buildRun(), END_MS + offsetMs)).toBe(expected);
});

test.each([
  ['before the start', START_MS - HOUR_MS, 0],
  ['halfway', (START_MS + END_MS) / 2, 0.5],
  ['after the end', END_MS + HOUR_MS, 1],
])('%s (nowMs=%i), getProgress is %d', (_, nowMs, expected) => {
  expect(getProgress(buildRun(), nowMs)).toBe(expected);
});

test('getProgress is 0 when a clock change put the end before the start', () => {
  const run = buildRun({ plannedEndUtc: '2027-01-11T11:05:00.000Z' });

  expect(getProgress(run, START_MS - 2 * HOUR_MS)).toBe(0);
});
