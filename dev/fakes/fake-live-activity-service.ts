import { type Store, updateStore } from '../../src/actions/store';
import {
  ACTIVITY_LIFETIME_MS,
  type LiveActivity,
  type LiveActivityRecord,
} from '../../src/domain/live-activity-plan';
import type { Clock } from '../../src/services/clock';
import type { LiveActivityService } from '../../src/services/live-activity-service';
import { type KeyValueStorage, createPersistedStore } from './persisted-store';

interface FakeLiveActivity extends LiveActivityRecord {
  id: string;
  isDismissed: boolean;
}

export interface FakeLiveActivityState {
  isEnabled: boolean;
  isInForeground: boolean;
  maxActiveCount: number;
  startedCount: number;
  activities: FakeLiveActivity[];
}

export interface FakeLiveActivityService extends LiveActivityService {
  state: Store<FakeLiveActivityState>;
  /** Returns the activities that iOS still updates, oldest first. */
  getActiveActivities(): FakeLiveActivity[];
  /** Swipes an activity off the lock screen. */
  dismissActivity(id: string): void;
}

export function createFakeLiveActivityService(
  storage: KeyValueStorage,
  clock: Clock,
): FakeLiveActivityService {
  const state = createPersistedStore<FakeLiveActivityState>(storage, 'liveActivities', {
    isEnabled: true,
    isInForeground: true,
    maxActiveCount: 5,
    startedCount: 0,
    activities: [],
  });

  function isActive({ isDismissed, createdAtMs }: FakeLiveActivity): boolean {
    return !isDismissed && clock.getNowMs() < createdAtMs + ACTIVITY_LIFETIME_MS;
  }

  function getActiveActivities(): FakeLiveActivity[] {
    return state.get().activities.filter(isActive);
  }

  function changeActiveActivity(id: string, changes: Partial<FakeLiveActivity>): void {
    const activities = state
      .get()
      .activities.map((activity) =>
        activity.id === id && isActive(activity) ? { ...activity, ...changes } : activity,
      );
    updateStore(state, { activities });
  }

  return {
    state,
    getActiveActivities,
    dismissActivity: (id) => changeActiveActivity(id, { isDismissed: true }),

    async getActivities() {
      return state.get().activities.map((activity): LiveActivity => {
        const { id, content, createdAtMs } = activity;
        return { id, isActive: isActive(activity), record: { content, createdAtMs } };
      });
    },
    async startActivity(content) {
      const { isEnabled, isInForeground, maxActiveCount, startedCount, activities } = state.get();
      if (!isEnabled || !isInForeground || getActiveActivities().length >= maxActiveCount) {
        return 'refused';
      }
      const id = `activity-${startedCount + 1}`;
      updateStore(state, {
        startedCount: startedCount + 1,
        activities: [
          ...activities,
          { id, content, createdAtMs: clock.getNowMs(), isDismissed: false },
        ],
      });
      return 'started';
    },
    updateActivity: async (id, content) => changeActiveActivity(id, { content }),
    async endActivity(id) {
      const activities = state.get().activities.filter((activity) => activity.id !== id);
      updateStore(state, { activities });
    },
  };
}
