import type { Schemas } from '@typings/api';

import { UNKNOWN_VALUE, type Formatters } from './format';

export const TOTAL_NAMES = ['completed', 'skipped', 'averageMinutes', 'flagged'] as const;

export function formatTotals(
  totals: Schemas['ReportTotals'],
  { formatCount }: Formatters,
): Record<(typeof TOTAL_NAMES)[number], string> {
  return {
    completed: formatCount(totals.completedCount),
    skipped: formatCount(totals.skippedCount),
    averageMinutes: totals.averageMinutes?.toFixed(1) ?? UNKNOWN_VALUE,
    flagged: formatCount(totals.flaggedCount),
  };
}
