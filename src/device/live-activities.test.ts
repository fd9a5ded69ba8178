import { createLiveActivity } from 'expo-widgets';

import { createLiveActivityService } from './live-activities.ios';
import { RunActivity } from './run-activity';

const mockItems = new Map();

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'laundrytimer' } },
}));
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItemSync: (key) => mockItems.get(key) ?? null,
    setItemSync: (key, value) => mockItems.set(key, value),
  },
}));

const NOW_MS = 1_800_000_000_000;
const CONTENT = { runId: 'run-1', machineName: 'Washer', endMs: NOW_MS + 60_000 };
const EXTENDED_CONTENT = { ...CONTENT, endMs: NOW_MS + 360_000 };
const RECORD = { content: CONTENT, createdAtMs: NOW_MS };

const instance = { getId: () => 'activity-1', update: jest.fn(), end: jest.fn() };
const factory = { start: jest.fn(), getInstances: jest.fn() };
let service;

function failStartWith(code) {
  factory.start.mockImplementation(() => {
    throw Object.assign(new Error('Start failed'), { code });
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.resetAllMocks();
  mockItems.clear();
  jest.mocked(createLiveActivity).mockReturnValue(factory);
  factory.start.mockReturnValue(instance);
  factory.getInstances.mockReturnValue([instance]);
  service = createLiveActivityService();
});

test('creating the service registers the layout', () => {
  expect(createLiveActivity).toHaveBeenCalledWith('RunActivity', RunActivity);
});

test('startActivity links to Run Detail and becomes stale at the end of the run', async () => {
  const outcome = await service.startActivity(CONTENT);

  expect(outcome).toBe('started');
  expect(factory.start).toHaveBeenCalledWith(
    CONTENT,
    'laundrytimer://runs/run-1',
    new Date(CONTENT.endMs),
  );
});

test.each(['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'ERR_START_LIVE_ACTIVITY'])(
  'startActivity reports %s as a refusal',
  async (code) => {
    failStartWith(code);

    expect(await service.startActivity(CONTENT)).toBe('refused');
  },
);

test('startActivity rejects for any other error', async () => {
  failStartWith('ERR_ARGUMENT_CAST');

  await expect(service.startActivity(CONTENT)).rejects.toThrow('Start failed');
});

test('getActivities reports an instance that has no record', async () => {
  expect(await service.getActivities()).toEqual([
    { id: 'activity-1', isActive: true, record: null },
  ]);
});

describe('after a start', () => {
  beforeEach(() => service.startActivity(CONTENT));

  test('a new service reports the activity with its record', async () => {
    expect(await createLiveActivityService().getActivities()).toEqual([
      { id: 'activity-1', isActive: true, record: RECORD },
    ]);
  });

  test('getActivities reports an activity that iOS no longer lists as inactive', async () => {
    factory.getInstances.mockReturnValue([]);

    expect(await service.getActivities()).toEqual([
      { id: 'activity-1', isActive: false, record: RECORD },
    ]);
  });

  test('updateActivity passes the content and its stale date', async () => {
    await service.updateActivity('activity-1', EXTENDED_CONTENT);

    expect(instance.update).toHaveBeenCalledWith(
      EXTENDED_CONTENT,
      new Date(EXTENDED_CONTENT.endMs),
    );
  });

  test('updateActivity records the content and keeps the creation time', async () => {
    jest.advanceTimersByTime(30_000);

    await service.updateActivity('activity-1', EXTENDED_CONTENT);

    const [{ record }] = await service.getActivities();
    expect(record).toEqual({ content: EXTENDED_CONTENT, createdAtMs: NOW_MS });
  });

  test('a failed update keeps the previous record, so that the next pass retries', async () => {
    instance.update.mockRejectedValue(new Error('Update failed'));

    await expect(service.updateActivity('activity-1', EXTENDED_CONTENT)).rejects.toThrow();

    const [{ record }] = await service.getActivities();
    expect(record).toEqual(RECORD);
  });

  test('endActivity removes the activity from the screen at once', async () => {
    await service.endActivity('activity-1');

    expect(instance.end).toHaveBeenCalledWith('immediate');
  });

  test('endActivity deletes the record of a dismissed activity', async () => {
    factory.getInstances.mockReturnValue([]);

    await service.endActivity('activity-1');

    expect(await service.getActivities()).toEqual([]);
  });
});
