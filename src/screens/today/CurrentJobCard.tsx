import Navigation from 'lucide-react-native/icons/navigation';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { Column, Row } from '@components/layout/Stack';
import { useDirections } from '@hooks/useDirections';
import { useFormatters } from '@hooks/useFormatters';
import { useToday } from '@hooks/useToday';
import { getDestination } from '@services/capture/directions';
import type { Job } from '@typings/api';
import { getConfirmedPin, getDistanceM } from '@utils/distance';
import { getDistinctYardName, getStreetLine, joinDetails } from '@utils/format';

type CurrentJobCardProps = { job: Job; jobs: Job[]; onOpenJob: (jobId: string) => void };

function getDistanceFromPreviousStopM(job: Job, jobs: Job[]): number | null {
  const previousJob = jobs[jobs.findIndex(other => other.id === job.id) - 1];
  const origin = previousJob && getConfirmedPin(previousJob.yard);
  const destination = getConfirmedPin(job.yard);
  return origin && destination ? getDistanceM(origin, destination) : null;
}

export function CurrentJobCard({ job, jobs, onOpenJob }: CurrentJobCardProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate, formatMiles } = useFormatters();
  const openDirections = useDirections();
  const today = useToday();
  const isRunning = job.status === 'in_progress';
  const distanceM = isRunning ? null : getDistanceFromPreviousStopM(job, jobs);
  const details = joinDetails(
    getDistinctYardName(job.yard),
    distanceM !== null && t('today.fromLastStop', { distance: formatMiles(distanceM) }),
  );

  return (
    <Card variant="hero" testID="current-job">
      <Column gap="xxs">
        <AppText variant="label" color="accentOnDark">
          {joinDetails(
            t(isRunning ? 'today.mowingNow' : 'today.upNext'),
            job.date === today ? t('job.stop', { sequence: job.sequence }) : formatDate(job.date),
          )}
        </AppText>
        <AppText variant="display" color="textOnDark">
          {getStreetLine(job.yard.address)}
        </AppText>
        {details ? <AppText color="textSecondaryOnDark">{details}</AppText> : null}
      </Column>
      <Row gap="sm" isWrapping>
        {!isRunning && (
          <Button
            grow={1}
            variant="onDark"
            icon={Navigation}
            label={t('job.navigate')}
            onPress={() => {
              // The job is then already open when the mower returns from the maps app.
              onOpenJob(job.id);
              void openDirections(getDestination(job.yard));
            }}
          />
        )}
        <Button grow={1} label={t('today.openJob')} onPress={() => onOpenJob(job.id)} />
      </Row>
    </Card>
  );
}
