import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** True while `isDone`, and for the length of a double tap after it turns false. */
export function useWasRecentlyDone(isDone: boolean): boolean {
  const [wasDone, setWasDone] = useState(isDone);
  if (isDone && !wasDone) {
    setWasDone(true);
  }

  useEffect(() => {
    if (wasDone && !isDone) {
      const timer = setTimeout(() => setWasDone(false), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [wasDone, isDone]);
  return wasDone;
}
