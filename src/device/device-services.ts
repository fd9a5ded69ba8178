import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/services';
import { createAppearanceService } from './appearance';
import { clock } from './clock';
import { openDatabase } from './database';
import { haptics } from './haptics';
import { createLiveActivityService } from './live-activities';
import { logError } from './log-error';
import { createNotificationService } from './notifications';
import { purchases } from './purchases';
import { screenReader } from './screen-reader';
import { sharing } from './sharing';
import { createSoundService } from './sounds';

/** Call it once, before the first render: it holds the splash screen and handles notifications. */
export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    openDatabase,
    createId: randomUUID,
    logError,
    clock,
    notifications: createNotificationService(),
    liveActivities: createLiveActivityService(),
    purchases,
    haptics,
    sounds: createSoundService(),
    sharing,
    appearance: createAppearanceService(),
    screenReader,
  };
}
