import type { SoundId } from './sound';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Preferences {
  theme: ThemePreference;
  defaultSoundId: SoundId;
  defaultEarlyAlertMin: number;
  unloadRemindersEnabled: boolean;
}

/** The store's last definite answer, and when it was given. */
export interface Entitlement {
  premiumActive: boolean;
  premiumCheckedAt: string | null;
}

export type Settings = Preferences & Entitlement;
