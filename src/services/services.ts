import type { Database } from '../db/database';
import type { ThemePreference } from '../domain/settings';
import type { SoundId } from '../domain/sound';
import type { Clock } from './clock';
import type { LiveActivityService } from './live-activity-service';
import type { NotificationService } from './notification-service';
import type { PurchaseService } from './purchase-service';

export interface HapticsService {
  playLightImpact(): void;
}

export interface SoundService {
  /** Plays a sound once, and stops the one before it. */
  playSound(soundId: SoundId): Promise<void>;
  stopSound(): void;
}

export interface SharingService {
  /** Opens the share sheet for a UTF-8 CSV file with this name and content. */
  shareCsvFile(fileName: string, content: string): Promise<void>;
}

export interface AppearanceService {
  /** Applies the theme to what the OS draws: the keyboard, sheets and the window background. */
  applyTheme(theme: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
}

export interface ScreenReaderService {
  isEnabled(): Promise<boolean>;
  /** Speaks `text` after what the screen reader is speaking now. */
  announceText(text: string): void;
}

/** Everything outside the JavaScript of the app. An entry point supplies the implementations. */
export interface Services {
  appVersion: string;
  /** Opens the database without migrating it. Called again when the user retries a failure. */
  openDatabase(): Promise<Database>;
  /** Returns a new UUID. */
  createId(): string;
  /** Records an error that the app has handled, in the local log only. */
  logError(error: unknown): void;
  clock: Clock;
  notifications: NotificationService;
  liveActivities: LiveActivityService;
  purchases: PurchaseService;
  haptics: HapticsService;
  sounds: SoundService;
  sharing: SharingService;
  appearance: AppearanceService;
  screenReader: ScreenReaderService;
}
