import type { Yard } from '@typings/api';
import type { Coordinates } from '@utils/distance';
import { resolvePin, type Pin } from '@utils/yardPin';

import { useGeocode, type LookupStatus } from './useGeocode';

type PinInputs = { address: string; placedPin: Coordinates | null; savedYard: Yard | undefined };

type PinState = {
  pin: Pin | null;
  lookupStatus: LookupStatus;
  /** Unlike `pin`, this never rests on the lookup of an earlier address. */
  getPinToSave: () => Promise<Pin | null>;
};

export function usePin(inputs: PinInputs): PinState {
  const { address, placedPin, savedYard } = inputs;
  const hasConfirmedPin =
    placedPin !== null || (savedYard?.isPinConfirmed && savedYard.address === address.trim());
  const geocode = useGeocode(address, { isEnabled: !hasConfirmedPin });

  return {
    pin: resolvePin({ ...inputs, geocode: geocode.result }),
    lookupStatus: geocode.status,
    getPinToSave: async () => resolvePin({ ...inputs, geocode: await geocode.getCurrentResult() }),
  };
}
