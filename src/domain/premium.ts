import { HOUR_MS } from './instant';
import type { Entitlement } from './settings';

export const FREE_PRESET_LIMIT = 3;
const ENTITLEMENT_CACHE_MS = 7 * 24 * HOUR_MS;

/** The distance is absolute, so that setting the clock back does not extend Premium. */
export function isPremium(
  { premiumActive, premiumCheckedAt }: Entitlement,
  nowMs: number,
): boolean {
  return (
    premiumActive &&
    premiumCheckedAt !== null &&
    Math.abs(nowMs - Date.parse(premiumCheckedAt)) <= ENTITLEMENT_CACHE_MS
  );
}

export function canCreatePreset(
  presetCount: number,
  entitlement: Entitlement,
  nowMs: number,
): boolean {
  return presetCount < FREE_PRESET_LIMIT || isPremium(entitlement, nowMs);
}
