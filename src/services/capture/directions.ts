import type { Destination } from '@services/device/types';

interface YardLocation {
  address: string;
  lat: number | null;
  lng: number | null;
  isPinConfirmed: boolean;
}

/** An unconfirmed pin can be a postal code's centroid, so the address is the safer destination. */
export function getDestination({ address, lat, lng, isPinConfirmed }: YardLocation): Destination {
  return isPinConfirmed && lat !== null && lng !== null ? { lat, lng } : { address };
}
