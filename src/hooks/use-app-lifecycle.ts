import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshTime } from '../actions/app-context';
import { resumeApp } from '../actions/resume-app';
import { SECOND_MS } from '../domain/instant';
import { useApp } from './use-app';

/** Calls `resumeApp` at launch and on foreground, and runs the ticker while the app is visible. */
export function useAppLifecycle(): void {
  const app = useApp();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    // Ticking on the second, unlike setInterval, never drifts into skipping a digit.
    function scheduleTick(): void {
      clearTimeout(timer);
      timer = setTimeout(runTick, SECOND_MS - (app.clock.getNowMs() % SECOND_MS));
    }

    function runTick(): void {
      refreshTime(app);
      scheduleTick();
    }

    function enterForeground(): void {
      resumeApp(app);
      scheduleTick();
    }

    enterForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        enterForeground();
      } else if (state === 'background') {
        clearTimeout(timer);
      }
    });
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [app]);
}
