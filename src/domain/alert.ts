import { MINUTE_MS, SECOND_MS } from './instant';
import { type Run, getEarlyAlertMs } from './run';
import type { SoundId } from './sound';

export const REMINDER_DELAYS_MIN = [15, 60];

export type AlertType = 'early' | 'finish' | 'reminder';
export type AlertAction = 'extend' | 'unload';

/** Selects the sound of an alert, and on Android its notification channel. */
export type AlertChannel = SoundId | 'reminders';

export const ALERT_ACTION_LABELS: Record<AlertAction, string> = {
  extend: 'Add 5 min',
  unload: 'Mark unloaded',
};

export const ALERT_ACTIONS: Record<AlertType, AlertAction[]> = {
  early: ['extend'],
  finish: ['unload', 'extend'],
  reminder: ['unload'],
};

/** The alert behind "Send a test alert". It belongs to no run and has no buttons. */
export const TEST_ALERT = {
  id: 'test',
  title: 'Test alert',
  body: 'This is how you’ll hear that a cycle has finished.',
};

export interface AlertPayload {
  runId: string;
  /** The run's end when the alert was scheduled. A button applies only while this still holds. */
  plannedEndUtc: string;
}

export interface Alert {
  /** `<runId>:<alertType>:<fireTimeSec>` */
  id: string;
  type: AlertType;
  fireAtMs: number;
  title: string;
  body: string;
  channel: AlertChannel;
  payload: AlertPayload;
}

/** A tap on an alert (`open`) or on one of its buttons. */
export interface AlertResponse extends AlertPayload {
  action: AlertAction | 'open';
}

/** Returns every alert that an open run accounts for, including those whose time has passed. */
export function getRunAlerts(run: Run, unloadRemindersEnabled: boolean): Alert[] {
  const subject = formatSubject(run);
  const endMs = Date.parse(run.plannedEndUtc);
  const earlyAlertMs = getEarlyAlertMs(run);
  const alerts = [createAlert(run, 'finish', endMs, formatFinishTitle(run), 'Time to unload.')];

  if (run.status === 'running' && earlyAlertMs !== null) {
    const title = `${subject} ends in ${run.earlyAlertMin} min`;
    alerts.push(createAlert(run, 'early', earlyAlertMs, title, 'Get ready to unload.'));
  }
  if (unloadRemindersEnabled) {
    for (const delayMin of REMINDER_DELAYS_MIN) {
      const title = `${subject} is waiting to be unloaded`;
      const body = `It finished ${delayMin} min ago.`;
      alerts.push(createAlert(run, 'reminder', endMs + delayMin * MINUTE_MS, title, body));
    }
  }
  return alerts;
}

export function formatFinishTitle(run: Run): string {
  return `${formatSubject(run)} finished`;
}

function formatSubject(run: Run): string {
  return `${run.machineNameSnapshot}: ${run.cycleNameSnapshot}`;
}

function createAlert(
  run: Run,
  type: AlertType,
  fireAtMs: number,
  title: string,
  body: string,
): Alert {
  return {
    id: `${run.id}:${type}:${fireAtMs / SECOND_MS}`,
    type,
    fireAtMs,
    title,
    body,
    channel: type === 'reminder' ? 'reminders' : run.soundId,
    payload: { runId: run.id, plannedEndUtc: run.plannedEndUtc },
  };
}
