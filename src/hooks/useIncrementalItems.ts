import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` items on mount and all `items` in a background render, so that
 * an unvirtualized list appears before its off-screen rows. `initialCount` must fill the screen.
 */
export function useIncrementalItems<Item>(items: Item[], initialCount: number): Item[] {
  const isComplete = useDeferredValue(true, false);
  return isComplete ? items : items.slice(0, initialCount);
}
