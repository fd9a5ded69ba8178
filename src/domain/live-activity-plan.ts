import isEqual from 'fast-deep-equal';

import { HOUR_MS } from './instant';
import type { Machine, MachineType } from './machine';
import type { Run } from './run';

/** iOS ends an activity this long after its start. */
export const ACTIVITY_LIFETIME_MS = 8 * HOUR_MS;

/** Everything that the layout shows. It crosses to the widget extension as JSON. */
export interface LiveActivityContent {
  runId: string;
  machineName: string;
  machineColor: string;
  machineType: MachineType;
  cycleName: string;
  startMs: number;
  endMs: number;
  isFinished: boolean;
}

export interface LiveActivityRecord {
  content: LiveActivityContent;
  createdAtMs: number;
}

export interface LiveActivity {
  id: string;
  /** False once the user has dismissed the activity or iOS has ended it. */
  isActive: boolean;
  /** Null if the process died between starting the activity and recording it. */
  record: LiveActivityRecord | null;
}

export interface LiveActivityPlanInput {
  openRuns: Run[];
  machines: Machine[];
  activities: LiveActivity[];
  nowMs: number;
}

export interface LiveActivityPlan {
  idsToEnd: string[];
  updates: { id: string; content: LiveActivityContent }[];
  /** Earliest end first, which decides the runs that get an activity under the system's limit. */
  contentsToStart: LiveActivityContent[];
}

export function getLiveActivityPlan(input: LiveActivityPlanInput): LiveActivityPlan {
  const { openRuns, machines, activities, nowMs } = input;
  const unmatchedContents = new Map<string, LiveActivityContent>();
  for (const run of openRuns) {
    const machine = machines.find(({ id }) => id === run.machineId);
    if (machine) {
      unmatchedContents.set(run.id, getContent(run, machine));
    }
  }

  const idsToEnd: LiveActivityPlan['idsToEnd'] = [];
  const updates: LiveActivityPlan['updates'] = [];
  for (const { id, isActive, record } of activities) {
    const content = record && unmatchedContents.get(record.content.runId);
    if (!record || !content || !canKeep(record, isActive, content)) {
      idsToEnd.push(id);
      continue;
    }
    unmatchedContents.delete(content.runId);
    if (isActive && !isEqual(content, record.content)) {
      updates.push({ id, content });
    }
  }

  const contentsToStart = [...unmatchedContents.values()]
    .filter((content) => canStart(content, nowMs))
    .sort((first, second) => first.endMs - second.endMs);
  return { idsToEnd, updates, contentsToStart };
}

function getContent(run: Run, machine: Machine): LiveActivityContent {
  const endMs = Date.parse(run.plannedEndUtc);
  return {
    runId: run.id,
    machineName: run.machineNameSnapshot,
    machineColor: machine.color,
    machineType: machine.machineType,
    cycleName: run.cycleNameSnapshot,
    // After the clock is set back, a new end can precede the start, which SwiftUI does not draw.
    startMs: Math.min(Date.parse(run.startedAtUtc), endMs),
    endMs,
    isFinished: run.status === 'finished',
  };
}

function canKeep(
  record: LiveActivityRecord,
  isActive: boolean,
  { endMs }: LiveActivityContent,
): boolean {
  if (!isActive) {
    // A dismissed activity stays dismissed until the user moves the end of its run.
    return endMs === record.content.endMs;
  }
  return endMs <= record.createdAtMs + ACTIVITY_LIFETIME_MS;
}

function canStart({ endMs, isFinished }: LiveActivityContent, nowMs: number): boolean {
  return !isFinished && endMs > nowMs && endMs - nowMs <= ACTIVITY_LIFETIME_MS;
}
