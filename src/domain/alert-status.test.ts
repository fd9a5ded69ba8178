import { buildRun } from '../../test/domain-builders';
import { getAlertProblem } from './alert-status';

function getProblem({
  status = 'granted',
  blockedChannels = [],
  openRuns = [buildRun()],
  unloadRemindersEnabled = true,
  ...flags
}) {
  const alertStatus = { permission: { status, blockedChannels }, ...flags };
  return getAlertProblem(alertStatus, openRuns, unloadRemindersEnabled);
}

test.each([
  ['permissionDenied', 'the permission is denied', { status: 'denied', openRuns: [] }],
  ['permissionDenied', 'the prompt was refused once', { status: 'askable' }],
  ['permissionDenied', 'a call also failed', { status: 'denied', hasFailure: true }],
  ['channelBlocked', 'the reminder channel is blocked', { blockedChannels: ['reminders'] }],
  ['schedulingFailed', 'a call failed', { hasFailure: true }],
])('reports %s when %s', (expected, _, state) => {
  expect(getProblem(state)).toBe(expected);
});

test.each([
  ['the system has not answered yet', { permission: null }],
  ['no run has prompted for the permission yet', { status: 'askable', openRuns: [] }],
  ['the prompt is open', { status: 'askable', isRequestingPermission: true }],
  ['no open run uses the blocked sound', { blockedChannels: ['harp'] }],
  [
    'reminders are both blocked and switched off',
    { blockedChannels: ['reminders'], unloadRemindersEnabled: false },
  ],
])('reports no problem when %s', (_, state) => {
  expect(getProblem(state)).toBeNull();
});
