import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundId } from '../domain/sound';
import type { SoundService } from '../services/services';
import { playSystemSound } from './notifications';

const SOUND_ASSETS: Record<Exclude<SoundId, 'system'>, number> = {
  chime: require('../../assets/sounds/chime.wav'),
  marimba: require('../../assets/sounds/marimba.wav'),
  bubbles: require('../../assets/sounds/bubbles.wav'),
  harp: require('../../assets/sounds/harp.wav'),
  beacon: require('../../assets/sounds/beacon.wav'),
  fanfare: require('../../assets/sounds/fanfare.wav'),
};

export function createSoundService(): SoundService {
  let currentPlayer: AudioPlayer | null = null;

  function stopSound(): void {
    // `remove` only unregisters a player; `release` frees it without waiting for the collector.
    currentPlayer?.pause();
    currentPlayer?.remove();
    currentPlayer?.release();
    currentPlayer = null;
  }

  return {
    async playSound(soundId) {
      stopSound();
      if (soundId === 'system') {
        await playSystemSound();
        return;
      }
      const player = createAudioPlayer(SOUND_ASSETS[soundId]);
      currentPlayer = player;
      // The user asked to hear the sound, so the silent switch does not mute it.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      // Another call may have released the player during the await.
      if (currentPlayer === player) {
        player.play();
      }
    },

    stopSound,
  };
}
