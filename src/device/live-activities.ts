import type { LiveActivityService } from '../services/live-activity-service';

/** Android has no Live Activities. The iOS adapter has its own file because it imports SwiftUI. */
export function createLiveActivityService(): LiveActivityService {
  return {
    getActivities: async () => [],
    startActivity: async () => 'refused',
    async updateActivity() {},
    async endActivity() {},
  };
}
