import type { IsoDate } from './dates';

// Used instead of `localeCompare`, which constructs a collator for every comparison on Hermes.
const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Ignores case and diacritics, and sorts "Lot 2" before "Lot 10". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

export function compareDates(first: IsoDate, second: IsoDate): number {
  return Number(first > second) - Number(first < second);
}
