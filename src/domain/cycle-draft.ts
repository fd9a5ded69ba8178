import { type Cycle, MAX_EARLY_ALERT_MIN, isValidDuration, isValidEarlyAlert } from './cycle';
import { type DraftErrors, normalizeText, parseWholeNumber, validateName } from './draft';
import { formatDuration, splitDuration } from './duration-format';
import type { Preferences } from './settings';
import type { SoundId } from './sound';

const MAX_HOURS = 9;
const MAX_MINUTES = 59;

export interface DurationDraft {
  hours: string;
  minutes: string;
}

export interface EarlyAlertDraft {
  earlyAlertMin: string;
}

export interface CycleDraft extends DurationDraft, EarlyAlertDraft {
  name: string;
  soundId: SoundId;
}

export function toDurationSec({ hours, minutes }: DurationDraft): number {
  return parseWholeNumber(hours) * 3600 + parseWholeNumber(minutes) * 60;
}

export function toDurationDraft(durationSec: number): DurationDraft {
  const { hours, minutes } = splitDuration(durationSec);
  return { hours: toNumberText(hours), minutes: toNumberText(minutes) };
}

/** Zero is left blank, so that the user can type without deleting it first. */
export function toNumberText(value: number): string {
  return value === 0 ? '' : String(value);
}

export function createCycleDraft(preferences: Preferences): CycleDraft {
  return toCycleDraft({
    name: '',
    durationSec: 0,
    earlyAlertMin: preferences.defaultEarlyAlertMin,
    soundId: preferences.defaultSoundId,
  });
}

export function toCycleDraft({ name, durationSec, earlyAlertMin, soundId }: Cycle): CycleDraft {
  return {
    name,
    ...toDurationDraft(durationSec),
    earlyAlertMin: toNumberText(earlyAlertMin),
    soundId,
  };
}

export function toCycle(draft: CycleDraft): Cycle {
  return {
    name: normalizeText(draft.name),
    durationSec: toDurationSec(draft),
    earlyAlertMin: parseWholeNumber(draft.earlyAlertMin),
    soundId: draft.soundId,
  };
}

export function validateCycleDraft(draft: CycleDraft): DraftErrors<CycleDraft> {
  const { hours, minutes } = validateDuration(draft, 'A cycle must be at least 1 minute');
  const hasDuration = hours === undefined && minutes === undefined;
  return {
    name: validateName(draft.name),
    hours,
    minutes,
    earlyAlertMin: hasDuration
      ? validateEarlyAlert(draft.earlyAlertMin, toDurationSec(draft))
      : validateEarlyAlertRange(draft.earlyAlertMin),
  };
}

export function validateTimeLeftDraft(draft: DurationDraft): DraftErrors<DurationDraft> {
  return validateDuration(draft, 'Time left must be at least 1 minute');
}

export function validateEarlyAlertDraft(draft: EarlyAlertDraft): DraftErrors<EarlyAlertDraft> {
  return { earlyAlertMin: validateEarlyAlertRange(draft.earlyAlertMin) };
}

export function validateEarlyAlert(text: string, durationSec: number): string | undefined {
  if (isValidEarlyAlert(parseWholeNumber(text), durationSec)) {
    return undefined;
  }
  return validateEarlyAlertRange(text) ?? 'Early alert must be shorter than the cycle';
}

function validateEarlyAlertRange(text: string): string | undefined {
  return validateRange('Early alert', parseWholeNumber(text), MAX_EARLY_ALERT_MIN);
}

function validateDuration(
  draft: DurationDraft,
  tooShortMessage: string,
): DraftErrors<DurationDraft> {
  const hours = validateRange('Hours', parseWholeNumber(draft.hours), MAX_HOURS);
  const minutes = validateMinutes(parseWholeNumber(draft.minutes));
  if (hours || minutes) {
    return { hours, minutes };
  }
  return isValidDuration(toDurationSec(draft)) ? {} : { minutes: tooShortMessage };
}

function validateMinutes(minutes: number): string | undefined {
  // Many machines display the time in minutes alone.
  if (minutes > MAX_MINUTES && isValidDuration(minutes * 60)) {
    const equivalent = formatDuration(minutes * 60);
    return `Minutes must be from 0 to ${MAX_MINUTES}. For ${minutes} minutes, enter ${equivalent}`;
  }
  return validateRange('Minutes', minutes, MAX_MINUTES);
}

function validateRange(label: string, value: number, maxValue: number): string | undefined {
  const isInvalid = Number.isNaN(value) || value > maxValue;
  return isInvalid ? `${label} must be a whole number from 0 to ${maxValue}` : undefined;
}
