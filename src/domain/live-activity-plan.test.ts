import { HOUR_MS, MINUTE_MS, SECOND_MS, toUtcString } from './instant';
import { getLiveActivityPlan } from './live-activity-plan';

const NOW_MS = Date.parse('2027-01-11T12:00:00.000Z');
const EMPTY_PLAN = { idsToEnd: [], updates: [], contentsToStart: [] };
const MACHINE = { id: 'machine-1', color: '#8B5CF6', machineType: 'dryer' };

const RUN = {
  id: 'run-1',
  machineId: MACHINE.id,
  machineNameSnapshot: 'Basement',
  cycleNameSnapshot: 'Towels',
  startedAtUtc: toUtcString(NOW_MS),
  plannedEndUtc: toUtcString(NOW_MS + HOUR_MS),
  status: 'running',
};

const CONTENT = {
  runId: 'run-1',
  machineName: 'Basement',
  machineColor: '#8B5CF6',
  machineType: 'dryer',
  cycleName: 'Towels',
  startMs: NOW_MS,
  endMs: NOW_MS + HOUR_MS,
  isFinished: false,
};

const ACTIVITY = {
  id: 'activity-1',
  isActive: true,
  record: { content: CONTENT, createdAtMs: NOW_MS },
};
const DISMISSED_ACTIVITY = { ...ACTIVITY, isActive: false };

function createRunEndingIn(remainingMs, overrides = {}) {
  return { ...RUN, plannedEndUtc: toUtcString(NOW_MS + remainingMs), ...overrides };
}

function getPlan(openRuns, activities, nowMs = NOW_MS) {
  return getLiveActivityPlan({ openRuns, machines: [MACHINE], activities, nowMs });
}

describe('a run without an activity', () => {
  test('starts one with its machine, cycle and interval', () => {
    expect(getPlan([RUN], [])).toEqual({ ...EMPTY_PLAN, contentsToStart: [CONTENT] });
  });

  test.each([
    { remainingMs: 0, expectedCount: 0 },
    { remainingMs: SECOND_MS, expectedCount: 1 },
    { remainingMs: 8 * HOUR_MS, expectedCount: 1 },
    { remainingMs: 8 * HOUR_MS + SECOND_MS, expectedCount: 0 },
  ])('starts $expectedCount with $remainingMs ms left', ({ remainingMs, expectedCount }) => {
    const plan = getPlan([createRunEndingIn(remainingMs)], []);

    expect(plan.contentsToStart).toHaveLength(expectedCount);
  });

  test('starts none when finished, even if the clock is set back before its end', () => {
    expect(getPlan([{ ...RUN, status: 'finished' }], [])).toEqual(EMPTY_PLAN);
  });

  test('starts after a run that ends earlier', () => {
    const plan = getPlan([RUN, createRunEndingIn(MINUTE_MS, { id: 'run-2' })], []);

    expect(plan.contentsToStart.map((content) => content.runId)).toEqual(['run-2', 'run-1']);
  });

  test('gets an ordered interval when its end precedes its start', () => {
    const plan = getPlan([createRunEndingIn(-HOUR_MS)], [], NOW_MS - 2 * HOUR_MS);

    expect(plan.contentsToStart).toMatchObject([
      { startMs: NOW_MS - HOUR_MS, endMs: NOW_MS - HOUR_MS },
    ]);
  });
});

describe('an active activity', () => {
  test('is unchanged while it matches its run', () => {
    expect(getPlan([RUN], [ACTIVITY], NOW_MS + MINUTE_MS)).toEqual(EMPTY_PLAN);
  });

  test('is updated when its run finishes', () => {
    expect(getPlan([{ ...RUN, status: 'finished' }], [ACTIVITY])).toEqual({
      ...EMPTY_PLAN,
      updates: [{ id: 'activity-1', content: { ...CONTENT, isFinished: true } }],
    });
  });

  test('is replaced when iOS would end it before the new end of its run', () => {
    const plan = getPlan([createRunEndingIn(9 * HOUR_MS)], [ACTIVITY], NOW_MS + 2 * HOUR_MS);

    expect(plan).toEqual({
      idsToEnd: ['activity-1'],
      updates: [],
      contentsToStart: [{ ...CONTENT, endMs: NOW_MS + 9 * HOUR_MS }],
    });
  });

  test('is ended when its run is not open', () => {
    expect(getPlan([], [ACTIVITY])).toEqual({ ...EMPTY_PLAN, idsToEnd: ['activity-1'] });
  });

  test('is ended when it has no record', () => {
    expect(getPlan([RUN], [{ ...ACTIVITY, record: null }]).idsToEnd).toEqual(['activity-1']);
  });

  test('is ended when another activity shows the same run', () => {
    const plan = getPlan([RUN], [ACTIVITY, { ...ACTIVITY, id: 'activity-2' }]);

    expect(plan).toEqual({ ...EMPTY_PLAN, idsToEnd: ['activity-2'] });
  });
});

describe('a dismissed activity', () => {
  test('is neither restarted nor updated by a rename', () => {
    const renamedRun = { ...RUN, machineNameSnapshot: 'Garage' };

    expect(getPlan([renamedRun], [DISMISSED_ACTIVITY])).toEqual(EMPTY_PLAN);
  });

  test('is replaced when the end of its run moves', () => {
    expect(getPlan([createRunEndingIn(2 * HOUR_MS)], [DISMISSED_ACTIVITY])).toMatchObject({
      idsToEnd: ['activity-1'],
      contentsToStart: [{ endMs: NOW_MS + 2 * HOUR_MS }],
    });
  });

  test('is ended when its run is not open', () => {
    expect(getPlan([], [DISMISSED_ACTIVITY]).idsToEnd).toEqual(['activity-1']);
  });
});
