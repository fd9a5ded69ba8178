import { useEffect } from 'react';

import { finishDueRuns } from '../actions/commit';
import { getOpenRuns } from '../db/run-queries';
import { formatFinishTitle } from '../domain/alert';
import { SECOND_MS } from '../domain/instant';
import { isDue } from '../domain/run';
import { useApp } from './use-app';
import { useDatabaseQuery } from './use-database-query';
import { useErrorGuard } from './use-error-guard';
import { useTime } from './use-time';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Finishes and announces a run on the tick that reaches its end. Other ticks run no SQL. */
export function useDueRuns(): void {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const openRuns = useDatabaseQuery(getOpenRuns);
  const announcement = useTime(({ nowMs }) =>
    openRuns
      .filter((run) => isDue(run, nowMs))
      .map(formatFinishTitle)
      .join('. '),
  );

  useEffect(() => {
    if (announcement === '') {
      return;
    }
    function finishRuns(): void {
      void guardErrors(() => finishDueRuns(app));
    }

    app.screenReader.announceText(announcement);
    finishRuns();
    // A successful write empties `announcement`, so the timer fires only after a failure.
    const timer = setInterval(finishRuns, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [announcement, app, guardErrors]);
}
