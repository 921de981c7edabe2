import { useRuntime } from '@hooks/useRuntime';
import { useWrites } from '@hooks/useWrites';
import { selectDisplayedData } from '@store/selectors';
import type { Yard } from '@typings/api';
import { toPinFields, type Pin } from '@utils/yardPin';

type SaveDeferredPin = (
  savedYard: Pick<Yard, 'id' | 'address'>,
  pendingPin: Promise<Pin | null>,
) => Promise<void>;

/** Adds the pin to a yard that was saved before its address lookup answered. */
export function useDeferredPinSave(): SaveDeferredPin {
  const { store } = useRuntime();
  const { saveYard } = useWrites();
  return async ({ id, address }, pendingPin) => {
    const pin = await pendingPin;
    const yard = selectDisplayedData(store.getState()).yards[id];
    if (pin && yard?.address === address && !yard.isPinConfirmed) {
      // After a failure the yard stays listed under "Pin needs checking".
      await saveYard({ ...yard, ...toPinFields(pin) }).catch(() => undefined);
    }
  };
}
