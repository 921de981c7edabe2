import type { Schemas, Yard } from '@typings/api';

import { getDistanceM, toCoordinates, type Coordinates } from './distance';

/** Where a pin's position comes from. Only `user` and `address` locate the property. */
type PinSource = 'user' | 'address' | 'postal_code' | 'city' | 'approximate' | 'old_address';

export type Pin = Coordinates & { source: PinSource };

type PinInputs = {
  /** The position that the user set or confirmed on this screen. */
  placedPin: Coordinates | null;
  address: string;
  savedYard: Pick<Yard, 'address' | 'lat' | 'lng' | 'isPinConfirmed'> | undefined;
  /** The lookup of `address`, once it has answered. */
  geocode: Schemas['GeocodeResult'] | undefined;
};

/** A position this close to an address's centroid can be that address. */
export const SAME_AREA_DISTANCE_M = 15_000;

export function isPinConfirmed(pin: Pin | null): boolean {
  return pin?.source === 'user' || pin?.source === 'address';
}

export function needsPinCheck(yard: Yard): boolean {
  return !yard.archived && !yard.isPinConfirmed;
}

function toGeocodedPin(geocode: PinInputs['geocode']): Pin | null {
  if (!geocode || geocode.precision === 'none') {
    return null;
  }
  const coordinates = toCoordinates(geocode);
  return coordinates && { ...coordinates, source: geocode.precision };
}

/** Returns the best known pin. Changing the address withdraws a saved pin's confirmation. */
export function resolvePin({ placedPin, address, savedYard, geocode }: PinInputs): Pin | null {
  if (placedPin) {
    return { lat: placedPin.lat, lng: placedPin.lng, source: 'user' };
  }
  const geocodedPin = toGeocodedPin(geocode);
  const savedPin = savedYard && toCoordinates(savedYard);
  if (!savedPin) {
    return geocodedPin;
  }

  const isSameAddress = address.trim() === savedYard.address;
  if (!savedYard.isPinConfirmed) {
    return geocodedPin ?? (isSameAddress ? { ...savedPin, source: 'approximate' } : null);
  }
  if (isSameAddress) {
    return { ...savedPin, source: 'user' };
  }
  const isOldPinObsolete =
    geocodedPin !== null &&
    (isPinConfirmed(geocodedPin) || getDistanceM(savedPin, geocodedPin) > SAME_AREA_DISTANCE_M);
  return isOldPinObsolete ? geocodedPin : { ...savedPin, source: 'old_address' };
}

export function toPinFields(pin: Pin | null): Pick<Yard, 'lat' | 'lng' | 'isPinConfirmed'> {
  return { lat: pin?.lat ?? null, lng: pin?.lng ?? null, isPinConfirmed: isPinConfirmed(pin) };
}
