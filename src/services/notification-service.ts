import type { Alert, AlertResponse } from '../domain/alert';
import type { NotificationPermission } from '../domain/alert-status';
import type { SoundId } from '../domain/sound';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, and resolves when the user has answered it. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  getPendingIds(): Promise<string[]>;
  getDeliveredIds(): Promise<string[]>;
  /** Replaces a pending alert that has the same id. May reject an instant in the past. */
  scheduleAlert(alert: Alert): Promise<void>;
  cancelAlert(id: string): Promise<void>;
  dismissAlert(id: string): Promise<void>;
  /** Delivers `TEST_ALERT` at once, the way a finish alert with this sound is delivered. */
  presentTestAlert(soundId: SoundId): Promise<void>;
  /**
   * Reports the response that launched the app, if any, and every later one. A response may be
   * reported more than once. Returns the function that unsubscribes.
   */
  subscribeToResponses(listener: (response: AlertResponse) => void): () => void;
}
