import { buildLocalTime, buildRun } from '../../test/domain-builders';
import { BERLIN, START_UTC } from '../../test/test-services';
import {
  formatDashboardSummary,
  formatRunTimes,
  formatSpokenMachine,
  formatStartZone,
} from './run-format';

const RUNNING = buildRun();
const RUNNING_LONGER = buildRun({ plannedEndUtc: '2027-01-11T15:00:00.000Z' });
const FINISHED = buildRun({ status: 'finished', plannedEndUtc: '2027-01-11T11:53:00.000Z' });

test('formatRunTimes ends a cancelled run at its stop', () => {
  const run = buildRun({ status: 'cancelled', cancelledAtUtc: '2027-01-11T12:25:00.000Z' });

  expect(formatRunTimes(run, BERLIN)).toBe('13:05–13:25');
});

test.each([
  ['Europe/Berlin', 'Europe/Berlin', null],
  ['Asia/Calcutta', 'Asia/Kolkata', null],
  ['America/New_York', 'Europe/Berlin', 'Started at 07:05 New York time'],
  ['America/Argentina/Buenos_Aires', 'Europe/Berlin', 'Started at 09:05 Buenos Aires time'],
  ['Europe/Unknown_City', 'Europe/Berlin', 'Started in Unknown City time'],
])('formatStartZone of a run from %s, seen in %s, is %j', (startZone, timeZone, expected) => {
  const run = buildRun({ timeZone: startZone });

  expect(formatStartZone(run, { ...BERLIN, timeZone })).toBe(expected);
});

test.each([
  ['Nothing running', []],
  ['Next ends 14:35', [RUNNING_LONGER, RUNNING]],
  ['2 to unload', [FINISHED, FINISHED]],
  ['1 to unload · next ends 14:35', [FINISHED, RUNNING]],
])('formatDashboardSummary returns %j', (expected, openRuns) => {
  expect(formatDashboardSummary(openRuns, buildLocalTime())).toBe(expected);
});

test.each([
  ['Washer 3, idle, Basement', null],
  ['Washer 3, running, Cotton, 1 hour 30 minutes left, ends 14:35', RUNNING],
  ['Washer 3, done, Cotton, ended 12 minutes ago', FINISHED],
])('formatSpokenMachine returns %j', (expected, run) => {
  const machine = { name: 'Washer 3', location: 'Basement' };

  expect(formatSpokenMachine(machine, run, buildLocalTime(START_UTC))).toBe(expected);
});
