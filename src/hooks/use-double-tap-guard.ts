import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/**
 * True for the length of a double tap after `value` changes. Use it to disable a button that a
 * first tap has just put under the finger.
 */
export function useDoubleTapGuard(value: unknown): boolean {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    if (value !== delayedValue) {
      const timer = setTimeout(() => setDelayedValue(value), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [value, delayedValue]);
  return value !== delayedValue;
}
