import { createURL } from 'expo-linking';
import { Storage } from 'expo-sqlite/kv-store';
import { type LiveActivity, createLiveActivity } from 'expo-widgets';

import type { LiveActivityContent, LiveActivityRecord } from '../domain/live-activity-plan';
import type { LiveActivityService } from '../services/live-activity-service';
import { RunActivity } from './run-activity';

const RECORDS_KEY = 'liveActivityRecords';
/** The first means disabled in Settings. The second wraps the errors of `Activity.request`. */
const REFUSAL_CODES: unknown[] = ['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'ERR_START_LIVE_ACTIVITY'];

/** expo-widgets reports only the id of an activity, so the rest is stored here, by id. */
function readRecords(): Partial<Record<string, LiveActivityRecord>> {
  return JSON.parse(Storage.getItemSync(RECORDS_KEY) ?? '{}');
}

/** An undefined `record` deletes the entry. */
function writeRecord(id: string, record: LiveActivityRecord | undefined): void {
  Storage.setItemSync(RECORDS_KEY, JSON.stringify({ ...readRecords(), [id]: record }));
}

function isRefusal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && REFUSAL_CODES.includes(error.code);
}

/** iOS renders the layout again at the stale date, which is how it turns to "Done" by itself. */
function getStaleDate(content: LiveActivityContent): Date {
  return new Date(content.endMs);
}

export function createLiveActivityService(): LiveActivityService {
  const factory = createLiveActivity('RunActivity', RunActivity);

  function findInstance(id: string): LiveActivity<LiveActivityContent> | undefined {
    return factory.getInstances().find((instance) => instance.getId() === id);
  }

  return {
    async getActivities() {
      const records = readRecords();
      const activeIds = factory.getInstances().map((instance) => instance.getId());
      return [...new Set([...activeIds, ...Object.keys(records)])].map((id) => ({
        id,
        isActive: activeIds.includes(id),
        record: records[id] ?? null,
      }));
    },

    async startActivity(content) {
      try {
        const url = createURL(`runs/${content.runId}`);
        const instance = factory.start(content, url, getStaleDate(content));
        writeRecord(instance.getId(), { content, createdAtMs: Date.now() });
        return 'started';
      } catch (error) {
        if (isRefusal(error)) {
          return 'refused';
        }
        throw error;
      }
    },

    async updateActivity(id, content) {
      const instance = findInstance(id);
      const record = readRecords()[id];
      if (instance && record) {
        await instance.update(content, getStaleDate(content));
        writeRecord(id, { ...record, content });
      }
    },

    async endActivity(id) {
      await findInstance(id)?.end('immediate');
      writeRecord(id, undefined);
    },
  };
}
