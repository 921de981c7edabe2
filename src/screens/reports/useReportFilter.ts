import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@hooks/useFormatters';
import { useToday } from '@hooks/useToday';
import type { ReportFilter } from '@services/report.service';
import type { DateRange } from '@typings/api';
import { joinDetails } from '@utils/format';
import { formatDateRange, getPresetRange, type RangePreset } from '@utils/reportRanges';

export type NamedChoice = { id: string; name: string };

type ReportSelection = {
  /** A preset follows the date as it changes. */
  period: RangePreset | DateRange;
  mower: NamedChoice | null;
  yard: NamedChoice | null;
};

export type ReportFilterState = {
  selection: ReportSelection;
  updateSelection: (change: Partial<ReportSelection>) => void;
  filter: ReportFilter;
  description: string;
};

export function useReportFilter(): ReportFilterState {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [selection, setSelection] = useState<ReportSelection>({
    period: 'last7Days',
    mower: null,
    yard: null,
  });
  const { period, mower, yard } = selection;
  const range = typeof period === 'string' ? getPresetRange(period, today) : period;

  return {
    selection,
    updateSelection: change => setSelection(previous => ({ ...previous, ...change })),
    filter: { ...range, mowerId: mower?.id ?? null, yardId: yard?.id ?? null },
    description: joinDetails(
      formatDateRange(range, formatDate),
      mower?.name ?? t('reports.filters.allMowers'),
      yard?.name ?? t('reports.filters.allYards'),
    ),
  };
}
