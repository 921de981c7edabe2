import { useState } from 'react';

/**
 * Returns `value`, or the last one that was not null. A signed-in screen can render once more
 * between a sign-out and its unmounting.
 */
export function useLastValue<T extends object>(value: T | null): T | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
