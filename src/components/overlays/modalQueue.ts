import { createContext, useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** The callbacks that present the mounted modals of one parent, oldest first. */
export type ModalQueue = (() => void)[];

/** Each modal provides a new queue for the modals nested in it. */
export const ModalQueueContext = createContext<ModalQueue>([]);

// Separates a dismissal from the next presentation, which Fabric could otherwise apply first.
const DISMISSAL_DELAY_MS = 50;

/**
 * An iOS view controller presents one modal at a time, and React Native never retries a refused
 * presentation. On iOS this returns false until every older sibling modal has been dismissed.
 */
export function useCanPresentModal(): boolean {
  const queue = useContext(ModalQueueContext);
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios' || queue.length === 0);

  useEffect(() => {
    const presentModal = (): void => setCanPresent(true);
    queue.push(presentModal);
    return () => {
      queue.splice(queue.indexOf(presentModal), 1);
      setTimeout(() => queue[0]?.(), DISMISSAL_DELAY_MS);
    };
  }, [queue]);

  return canPresent;
}
