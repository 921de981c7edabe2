import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteIcon from 'lucide-react-native/icons/route';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { MapPanel } from '@components/common/MapPanel';
import { Callout } from '@components/feedback/Callout';
import { MARKER_TONES } from '@components/jobs/markerTones';
import { Column, Row } from '@components/layout/Stack';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useSnackbar } from '@hooks/useSnackbar';
import type { MapMarker } from '@services/device/types';
import { getStopYardIds, type Stop } from '@utils/routeDraft';
import { getPathLengthM, isStopLocated, shortenRoute } from '@utils/shortenRoute';

type RouteMapCardProps = { stops: Stop[]; onReorder: (yardIds: string[]) => void };
type Shortening = { previousYardIds: string[]; yardIds: string[]; summary: string };

const MAP_HEIGHT = 200;
const MIN_STOP_COUNT_TO_SHORTEN = 3;
/** Smaller savings display as "0.0 mi". */
const MIN_REPORTED_SAVING_M = 81;

function createMarkers(stops: Stop[]): MapMarker[] {
  return stops.filter(isStopLocated).map(stop => {
    const label = String(stops.indexOf(stop) + 1);
    return {
      id: stop.yardId,
      lat: stop.lat,
      lng: stop.lng,
      label,
      tone: MARKER_TONES[stop.job?.status ?? 'scheduled'],
      accessibilityLabel: `${label}. ${stop.name}`,
    };
  });
}

export function RouteMapCard({ stops, onReorder }: RouteMapCardProps): JSX.Element {
  const { t } = useTranslation();
  const { formatMiles } = useFormatters();
  const showSnackbar = useSnackbar();
  const [lastShortening, setLastShortening] = useState<Shortening | null>(null);
  const markers = useMemo(() => createMarkers(stops), [stops]);
  const unlocatedCount = stops.length - markers.length;
  // Undo is offered until the order changes again.
  const shortening =
    lastShortening?.yardIds.join() === getStopYardIds(stops).join() ? lastShortening : null;

  const shorten = useAsyncAction(async () => {
    const result = await shortenRoute(stops);
    const previousYardIds = getStopYardIds(stops);
    const yardIds = getStopYardIds(result.stops);
    if (yardIds.join() === previousYardIds.join()) {
      showSnackbar({ text: t('route.shorten.alreadyShortest') });
      return;
    }
    const summary =
      result.savedM < MIN_REPORTED_SAVING_M
        ? t('route.shorten.reordered')
        : t('route.shorten.saved', { distance: formatMiles(result.savedM) });
    onReorder(yardIds);
    setLastShortening({ previousYardIds, yardIds, summary });
    AccessibilityInfo.announceForAccessibility(summary);
  });

  if (markers.length === 0) {
    return (
      <Callout
        icon={MapPinOff}
        tone="neutral"
        title={t('route.noPins.title')}
        message={t('route.noPins.message')}
      />
    );
  }
  return (
    <Card variant="flush">
      <MapPanel
        height={MAP_HEIGHT}
        accessibilityLabel={t('route.map')}
        markers={markers}
        path={markers}
      />
      <Column gap="sm" padding="md">
        <Row gap="sm" justify="space-between" isWrapping>
          <Column gap="none">
            <AppText variant="row">{formatMiles(getPathLengthM(stops))}</AppText>
            <AppText
              variant={shortening ? 'metaStrong' : 'meta'}
              color={shortening ? 'successText' : 'textSecondary'}
            >
              {shortening?.summary ?? t('route.distance')}
            </AppText>
          </Column>
          {shortening ? (
            <Button
              variant="secondary"
              size="compact"
              icon={Undo2}
              label={t('common.undo')}
              onPress={() => onReorder(shortening.previousYardIds)}
            />
          ) : (
            <Button
              variant="secondary"
              size="compact"
              icon={RouteIcon}
              label={t('route.shorten.action')}
              isDisabled={stops.length < MIN_STOP_COUNT_TO_SHORTEN}
              isBusy={shorten.isRunning}
              onPress={shorten.run}
            />
          )}
        </Row>
        {unlocatedCount > 0 && (
          <AppText variant="meta" color="textSecondary">
            {t('route.unlocated', { count: unlocatedCount })}
          </AppText>
        )}
      </Column>
    </Card>
  );
}
