import type { LiveActivity, LiveActivityContent } from '../domain/live-activity-plan';

export interface LiveActivityService {
  /** Includes an activity that is no longer active, until `endActivity` is called for it. */
  getActivities(): Promise<LiveActivity[]>;
  /**
   * iOS refuses when Live Activities are disabled, when the app is at the system's limit, and in
   * the background.
   */
  startActivity(content: LiveActivityContent): Promise<'started' | 'refused'>;
  /** Does nothing for an activity that is no longer active. */
  updateActivity(id: string, content: LiveActivityContent): Promise<void>;
  /** Removes the activity from the screen at once, and deletes its record. */
  endActivity(id: string): Promise<void>;
}
