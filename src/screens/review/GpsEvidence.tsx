import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { FigureRow, type Figure } from '@components/common/FigureRow';
import { MapPanel } from '@components/common/MapPanel';
import { Column } from '@components/layout/Stack';
import { useFormatters } from '@hooks/useFormatters';
import type { MapMarker } from '@services/device/types';
import type { Job } from '@typings/api';
import { getMinutesBetween } from '@utils/dates';
import { getConfirmedPin } from '@utils/distance';
import { getMarkerSide, listJobFixes, type JobFix } from '@utils/jobEvidence';

/** Where the job was started and completed, against the yard's pin and radius at that time. */
export function GpsEvidence({ job }: { job: Job }): JSX.Element | null {
  const { t } = useTranslation();
  const { formatMeters, formatMinutes } = useFormatters();
  if (job.startedAt === null) {
    return null;
  }

  const fixes = listJobFixes(job);
  const pin = getConfirmedPin(job.yard);
  const markers = fixes.map((fix): MapMarker => ({
    id: fix.moment,
    lat: fix.lat,
    lng: fix.lng,
    side: getMarkerSide(fix, job),
    tone: fix.isOutsideRadius ? 'danger' : fix.moment === 'start' ? 'success' : 'primary',
    label: t(`review.gps.${fix.moment}.initial`),
    accessibilityLabel: t(`review.gps.${fix.moment}.marker`),
  }));

  function getDistanceFigure(moment: JobFix['moment']): Figure {
    const fix = fixes.find(candidate => candidate.moment === moment);
    return {
      value: formatMeters(pin && fix ? fix.distanceM : null),
      label: t(`review.gps.${moment}.label`),
      isAlert: fix?.isOutsideRadius,
    };
  }
  const durationFigure = {
    value: formatMinutes(getMinutesBetween(job.startedAt, job.completedAt)),
    label: t('review.gps.duration'),
    isAlert: job.flagReasons.includes('duration'),
  };
  const accuracies = fixes.flatMap(fix => fix.accuracyM ?? []);

  return (
    <Card variant="flush">
      {fixes.length > 0 && (
        <MapPanel
          accessibilityLabel={t('review.gps.map')}
          markers={markers}
          path={fixes}
          circle={pin ? { center: pin, radiusM: job.yard.radiusM } : undefined}
        />
      )}
      <Column gap="sm" padding="card">
        <FigureRow
          figures={[getDistanceFigure('start'), getDistanceFigure('end'), durationFigure]}
        />
        {accuracies.length > 0 && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('review.gps.accuracy', { accuracy: formatMeters(Math.max(...accuracies)) })}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
