import { version } from '../../package.json';
import type { Database } from '../../src/db/database';
import type { SoundId } from '../../src/domain/sound';
import type { TimeSettings } from '../../src/domain/time-zone';
import type { Services } from '../../src/services/services';
import { type FakeClock, createFakeClock } from './fake-clock';
import {
  type FakeLiveActivityService,
  createFakeLiveActivityService,
} from './fake-live-activity-service';
import {
  type FakeNotificationService,
  createFakeNotificationService,
} from './fake-notification-service';
import { type FakePurchaseService, createFakePurchaseService } from './fake-purchase-service';
import type { KeyValueStorage } from './persisted-store';

/** What the app asked of the fakes that have no other state. */
interface RecordedCalls {
  announcements: string[];
  errors: unknown[];
  hapticCount: number;
  playedSoundIds: SoundId[];
  sharedFiles: { fileName: string; content: string }[];
  systemSettingsOpenCount: number;
}

export interface FakeServices extends Services {
  clock: FakeClock;
  notifications: FakeNotificationService;
  liveActivities: FakeLiveActivityService;
  purchases: FakePurchaseService;
  recordedCalls: RecordedCalls;
}

interface FakeServicesOptions {
  storage: KeyValueStorage;
  timeSettings: TimeSettings;
  openDatabase(): Promise<Database>;
}

/** A stand-in for the whole phone. It outlives the app, so one set can serve several launches. */
export function createFakeServices(options: FakeServicesOptions): FakeServices {
  const { storage, timeSettings, openDatabase } = options;
  const clock = createFakeClock(storage, timeSettings);
  const recordedCalls: RecordedCalls = {
    announcements: [],
    errors: [],
    hapticCount: 0,
    playedSoundIds: [],
    sharedFiles: [],
    systemSettingsOpenCount: 0,
  };

  return {
    recordedCalls,
    appVersion: version,
    openDatabase,
    createId: () => crypto.randomUUID(),
    logError: (error) => recordedCalls.errors.push(error),
    clock,
    notifications: createFakeNotificationService(storage, clock, () => {
      recordedCalls.systemSettingsOpenCount += 1;
    }),
    liveActivities: createFakeLiveActivityService(storage, clock),
    purchases: createFakePurchaseService(storage),
    haptics: {
      playLightImpact() {
        recordedCalls.hapticCount += 1;
      },
    },
    sounds: {
      async playSound(soundId) {
        recordedCalls.playedSoundIds.push(soundId);
      },
      stopSound() {},
    },
    sharing: {
      async shareCsvFile(fileName, content) {
        recordedCalls.sharedFiles.push({ fileName, content });
      },
    },
    screenReader: {
      isEnabled: async () => false,
      announceText: (text) => recordedCalls.announcements.push(text),
    },
    appearance: { applyTheme() {}, hideSplashScreen() {} },
  };
}
