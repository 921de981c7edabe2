import type { Yard } from '@typings/api';
import type { Coordinates } from '@utils/distance';
import { resolvePin, type Pin } from '@utils/yardPin';

import { useGeocode, type LookupStatus } from './useGeocode';

type PinInputs = { address: string; placedPin: Coordinates | null; savedYard: Yard | undefined };

type PinState = {
  pin: Pin | null;
  lookupStatus: LookupStatus;
  /** Unlike `pin`, this never rests on the lookup of an earlier address. */
  pinToSave: Pin | null;
  /** Resolves to the pin that results once the pending lookup has answered. */
  fetchPin: () => Promise<Pin | null>;
};

export function usePin(inputs: PinInputs): PinState {
  const { address, placedPin, savedYard } = inputs;
  const hasConfirmedPin =
    placedPin !== null || (savedYard?.isPinConfirmed && savedYard.address === address.trim());
  const geocode = useGeocode(address, { isEnabled: !hasConfirmedPin });

  return {
    pin: resolvePin({ ...inputs, geocode: geocode.result }),
    lookupStatus: geocode.status,
    pinToSave: resolvePin({
      ...inputs,
      geocode: geocode.status === 'answered' ? geocode.result : undefined,
    }),
    fetchPin: async () => resolvePin({ ...inputs, geocode: await geocode.fetchResult() }),
  };
}
