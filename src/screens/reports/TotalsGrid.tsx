import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { MetricTile } from '@components/common/MetricTile';
import { Row } from '@components/layout/Stack';
import { useFormatters } from '@hooks/useFormatters';
import type { ReportTotals } from '@services/report.service';
import { UNKNOWN_VALUE } from '@utils/format';
import { formatTotals } from '@utils/reportTotals';

const TILE_ROWS = [
  [
    { name: 'completed', icon: CircleCheck, tone: 'primary' },
    { name: 'skipped', icon: SkipForward, tone: 'primary' },
  ],
  [
    { name: 'averageMinutes', icon: Timer, tone: 'accent' },
    { name: 'flagged', icon: Flag, tone: 'danger' },
  ],
] as const;

// Above this, a label no longer fits half the screen.
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** Shows dashes until `totals` has loaded. */
export function TotalsGrid({ totals }: { totals?: ReportTotals }): JSX.Element {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const values = totals && formatTotals(totals, formatters);
  const { fontScale } = useWindowDimensions();
  const rows =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? TILE_ROWS.flat().map(tile => [tile]) : TILE_ROWS;
  return (
    <>
      {rows.map((tiles, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {tiles.map(({ name, icon, tone }) => (
            <MetricTile
              key={name}
              icon={icon}
              tone={tone}
              label={t(`reports.totals.${name}`)}
              value={values?.[name] ?? UNKNOWN_VALUE}
            />
          ))}
        </Row>
      ))}
    </>
  );
}
