import type { Destination } from '@services/device/types';
import type { JobYard } from '@typings/api';
import { getConfirmedPin } from '@utils/distance';

type YardLocation = Pick<JobYard, 'address' | 'lat' | 'lng' | 'isPinConfirmed'>;

/** An unconfirmed pin can be a postal code's centroid, so the address is the safer destination. */
export function getDestination(yard: YardLocation): Destination {
  return getConfirmedPin(yard) ?? { address: yard.address };
}
