import type { Yard } from '@typings/api';
import { createId } from '@utils/ids';

const FAMILY_NAMES = ['Okafor', 'Hendricks', 'Marsh', 'Pruitt', 'Alvarez', 'Chen', 'Novak'];
const STREETS = [
  'Juniper Lane',
  'Birchwood Drive',
  'Cooper Hill Road',
  'Center Street',
  'Elm Court',
];

/** Returns a confirmed yard whose name, address and position are unique to `index`. */
export function createSampleYard(index: number): Partial<Yard> & Pick<Yard, 'id'> {
  const familyName = FAMILY_NAMES[index % FAMILY_NAMES.length];
  const suffix = index < FAMILY_NAMES.length ? '' : ` ${index + 1}`;
  return {
    id: createId(),
    name: `${familyName} residence${suffix}`,
    address: `${58 + index * 7} ${STREETS[index % STREETS.length]}, Springfield, IL 62704`,
    lat: 39.76 + ((index * 37) % 101) * 0.0004,
    lng: -89.68 + ((index * 59) % 103) * 0.0005,
    isPinConfirmed: true,
    clientName: null,
    gateCode: null,
    notes: '',
    archived: false,
  };
}
