import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { Callout } from '@components/feedback/Callout';
import { EmptyState } from '@components/feedback/EmptyState';
import { MARKER_TONES } from '@components/jobs/markerTones';
import { Column } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { useDevice } from '@hooks/useDevice';
import type { MapMarker } from '@services/device/types';
import type { Job } from '@typings/api';
import { getConfirmedPin } from '@utils/distance';
import { getStreetLine, joinDetails } from '@utils/format';

import { StopRow } from './StopRow';

type RouteMapProps = {
  jobs: Job[];
  currentJob: Job | undefined;
  onOpenJob: (jobId: string) => void;
  onShowList: () => void;
};

export function RouteMap({ jobs, currentJob, onOpenJob, onShowList }: RouteMapProps): JSX.Element {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const markers = jobs.flatMap((job): MapMarker[] => {
    const pin = getConfirmedPin(job.yard);
    if (!pin) {
      return [];
    }
    return [
      {
        ...pin,
        id: job.id,
        label: String(job.sequence),
        tone: job.id === currentJob?.id ? 'accent' : MARKER_TONES[job.status],
        accessibilityLabel: joinDetails(
          t('job.stop', { sequence: job.sequence }),
          getStreetLine(job.yard.address),
          t(`common.jobStatus.${job.status}`),
        ),
      },
    ];
  });
  const unmappedCount = jobs.length - markers.length;

  if (markers.length === 0) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('today.noPins.title')}
        message={t('today.noPins.message')}
      >
        <Button label={t('today.noPins.action')} onPress={onShowList} />
      </EmptyState>
    );
  }
  return (
    <>
      <Column isFlexible>
        {MapView && (
          <MapView
            accessibilityLabel={t('today.mapLabel')}
            markers={markers}
            path={markers}
            onMarkerPress={onOpenJob}
          />
        )}
      </Column>
      {(currentJob || unmappedCount > 0) && (
        <Column padding="md" gap="sm">
          {unmappedCount > 0 && (
            <Callout
              icon={MapPinOff}
              tone="neutral"
              title={t('today.unmapped', { count: unmappedCount })}
            />
          )}
          {currentJob && (
            <ListGroup>
              <StopRow job={currentJob} isCurrent onOpenJob={onOpenJob} />
            </ListGroup>
          )}
        </Column>
      )}
    </>
  );
}
