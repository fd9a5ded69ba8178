import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { scheduleNotificationAsync } from 'expo-notifications';

import { createSoundService } from './sounds';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('../../test/expo-notifications-mock'));

function getPlayers() {
  return jest.mocked(createAudioPlayer).mock.results.map((result) => result.value);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(createAudioPlayer).mockImplementation(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  }));
});

test('playSound plays a bundled sound once', async () => {
  await createSoundService().playSound('harp');

  expect(getPlayers()[0].play).toHaveBeenCalledTimes(1);
});

test('playSound sets the audio mode of a short preview', async () => {
  await createSoundService().playSound('harp');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test.each(['chime', 'system'])('playSound(%s) stops the previous sound', async (soundId) => {
  const sounds = createSoundService();
  await sounds.playSound('harp');

  await sounds.playSound(soundId);

  expect(getPlayers()[0].pause).toHaveBeenCalledTimes(1);
});

test('playSound plays the system sound through a notification without text', async () => {
  await createSoundService().playSound('system');

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'system-sound-preview',
    content: { sound: true },
    trigger: { channelId: 'system-v1' },
  });
});

test('stopSound releases the player once, however often it is called', async () => {
  const sounds = createSoundService();
  await sounds.playSound('harp');

  sounds.stopSound();
  sounds.stopSound();

  expect(getPlayers()[0].release).toHaveBeenCalledTimes(1);
});

test('a sound that is stopped while the audio mode is being set never plays', async () => {
  const sounds = createSoundService();
  const playback = sounds.playSound('harp');

  sounds.stopSound();
  await playback;

  expect(getPlayers()[0].play).not.toHaveBeenCalled();
});
