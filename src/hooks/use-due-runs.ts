import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useApp } from './use-app';
import { useDatabaseQuery } from './use-database-query';
import { useErrorGuard } from './use-error-guard';
import { useTime } from './use-time';
import { finishDueRuns } from '../actions/commit';
import { getOpenRuns } from '../db/run-queries';
import { isDue } from '../domain/run';

/** Finishes and announces a run on the tick that reaches its end. Other ticks run no SQL. */
export function useDueRuns(): void {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const openRuns = useDatabaseQuery(getOpenRuns);
  const announcement = useTime(({ nowMs }) =>
    openRuns
      .filter((run) => isDue(run, nowMs))
      .map((run) => `${run.machineNameSnapshot}: ${run.cycleNameSnapshot} finished`)
      .join('. '),
  );

  useEffect(() => {
    if (announcement !== '') {
      AccessibilityInfo.announceForAccessibility(announcement);
      void guardErrors(() => finishDueRuns(app));
    }
  }, [announcement, app, guardErrors]);
}
