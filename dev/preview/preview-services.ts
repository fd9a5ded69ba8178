import { Asset } from 'expo-asset';

import { SOUNDS, type SoundId } from '../../src/domain/sound';
import { type FakeServices, createFakeServices } from '../fakes/fake-services';
import { openPreviewDatabase } from './preview-database';

const soundFiles = require.context('../../assets/sounds', false, /\.wav$/);
const audio = new Audio();

export function createPreviewServices(): FakeServices {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const fakes = createFakeServices({
    storage: localStorage,
    timeSettings: { timeZone, uses24HourClock: true, firstWeekday: 1 },
    openDatabase: openPreviewDatabase,
  });

  fakes.notifications.deliveryLog.subscribe(() => {
    const channel = fakes.notifications.deliveryLog.get().at(-1)?.channel;
    if (channel && channel !== 'reminders') {
      playSound(channel).catch(logError);
    }
  });

  return {
    ...fakes,
    logError,
    sounds: { playSound, stopSound: () => audio.pause() },
    sharing: { shareCsvFile: downloadFile },
    notifications: { ...fakes.notifications, openSystemSettings: focusPermissionControl },
  };
}

/** `console.error` would cover the app with Metro's error overlay. */
function logError(error: unknown): void {
  console.info('Handled error:', error);
}

/** A browser has no system notification sound, so that one is silent. */
async function playSound(soundId: SoundId): Promise<void> {
  const { fileName } = SOUNDS[soundId];
  audio.pause();
  if (fileName) {
    audio.src = Asset.fromModule(soundFiles(`./${fileName}`)).uri;
    // The promise rejects when the next sound interrupts this one.
    audio.play().catch(logError);
  }
}

async function downloadFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
}

/** The control panel stands in for the phone's settings. */
async function focusPermissionControl(): Promise<void> {
  document.querySelector('#preview details')?.setAttribute('open', '');
  document.getElementById('permission')?.focus();
}
