import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { FigureRow } from '@components/common/FigureRow';
import { IconTile } from '@components/common/IconTile';
import { Divider } from '@components/layout/Divider';
import { Column, Row } from '@components/layout/Stack';
import { useSyncStatus } from '@hooks/useSyncStatus';
import type { Job } from '@typings/api';
import { getMinutesBetween } from '@utils/dates';
import { countJobs } from '@utils/routeProgress';

type RouteSummaryProps = { jobs: Job[] };

export function RouteSummary({ jobs }: RouteSummaryProps): JSX.Element {
  const { t } = useTranslation();
  const { pendingCount } = useSyncStatus();
  const counts = countJobs(jobs);
  const totalMinutes = jobs.reduce(
    (sum, job) => sum + (getMinutesBetween(job.startedAt, job.completedAt) ?? 0),
    0,
  );
  const hasUnsentItems = pendingCount > 0;

  return (
    <Card variant="raised">
      <Row>
        <IconTile icon={PartyPopper} tone="accent" size="medium" />
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="header">
            {t('today.summary.title')}
          </AppText>
          <AppText variant="meta" color="textSecondary" aria-live="polite">
            {t(hasUnsentItems ? 'today.summary.unsent' : 'today.summary.sent')}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <FigureRow
        figures={[
          { value: String(counts.completed), label: t('today.summary.mowed') },
          { value: String(counts.skipped), label: t('today.summary.skipped') },
          { value: String(Math.round(totalMinutes)), label: t('today.summary.minutes') },
        ]}
      />
    </Card>
  );
}
