import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import type { Job } from '@typings/api';
import { getConfirmedPin, getDistanceM, toCoordinates } from '@utils/distance';

export function StartFixRow({ job }: { job: Job }): JSX.Element | null {
  const { t } = useTranslation();
  const { formatMeters, formatTime } = useFormatters();
  if (job.startedAt === null) {
    return null;
  }
  const title = t('job.startFix.title', { time: formatTime(job.startedAt) });
  const fix = toCoordinates({ lat: job.startLat, lng: job.startLng });
  if (!fix) {
    return (
      <ListItem icon={MapPinOff} tone="accent" title={title} subtitle={t('job.startFix.missing')} />
    );
  }
  // Computed here so that it shows offline. The server's own figure decides the flag.
  const pin = getConfirmedPin(job.yard);
  if (!pin) {
    return <ListItem icon={MapPinCheck} title={title} subtitle={t('job.startFix.recorded')} />;
  }
  const distanceM = getDistanceM(fix, pin);
  const distance = formatMeters(distanceM);
  return distanceM > job.yard.radiusM ? (
    <ListItem
      isHighlighted
      icon={MapPinOff}
      tone="accent"
      title={title}
      subtitle={t('job.startFix.far', { distance })}
    />
  ) : (
    <ListItem
      icon={MapPinCheck}
      title={title}
      subtitle={t('job.startFix.distance', { distance })}
    />
  );
}
