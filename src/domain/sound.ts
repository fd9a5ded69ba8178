export const SOUND_IDS = [
  'chime',
  'marimba',
  'bubbles',
  'harp',
  'beacon',
  'fanfare',
  'system',
] as const;
export type SoundId = (typeof SOUND_IDS)[number];

export interface Sound {
  label: string;
  /** A file in `assets/sounds`, or null for the phone's own notification sound. */
  fileName: string | null;
}

export const SOUNDS: Record<SoundId, Sound> = {
  chime: { label: 'Chime', fileName: 'chime.wav' },
  marimba: { label: 'Marimba', fileName: 'marimba.wav' },
  bubbles: { label: 'Bubbles', fileName: 'bubbles.wav' },
  harp: { label: 'Harp', fileName: 'harp.wav' },
  beacon: { label: 'Beacon', fileName: 'beacon.wav' },
  fanfare: { label: 'Fanfare', fileName: 'fanfare.wav' },
  system: { label: 'System default', fileName: null },
};
