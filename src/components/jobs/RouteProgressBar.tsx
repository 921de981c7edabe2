import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@components/feedback/ProgressBar';
import type { JobCounts } from '@utils/routeProgress';

type RouteProgressBarProps = { counts: JobCounts; isOnDark?: boolean };

export function RouteProgressBar({ counts, isOnDark }: RouteProgressBarProps): JSX.Element {
  const { t } = useTranslation();
  const divisor = Math.max(counts.total, 1);
  return (
    <ProgressBar
      label={t('common.progress', { done: counts.completed, total: counts.total })}
      fraction={counts.completed / divisor}
      secondaryFraction={counts.skipped / divisor}
      isOnDark={isOnDark}
    />
  );
}
