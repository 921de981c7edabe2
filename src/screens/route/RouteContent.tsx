import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import UserX from 'lucide-react-native/icons/user-x';
import { useDeferredValue, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@components/buttons/Button';
import { SectionHeading } from '@components/common/SectionHeading';
import { Callout } from '@components/feedback/Callout';
import { EmptyState } from '@components/feedback/EmptyState';
import { RefreshErrorStrip } from '@components/feedback/RefreshErrorStrip';
import { ListSkeleton, Skeleton } from '@components/feedback/Skeleton';
import { getErrorCode } from '@services/apiError';
import { spacing } from '@theme/metrics';
import type { Stop } from '@utils/routeDraft';

import { RouteMapCard } from './RouteMapCard';
import { StopList } from './StopList';
import type { RouteDraftState } from './useRouteDraft';

type RouteContentProps = {
  draft: RouteDraftState;
  isMowerDeactivated: boolean;
  onAddYards: () => void;
  onOpenStopMenu: (stop: Stop) => void;
};

const MAP_CARD_HEIGHT = 274;

export function RouteContent({
  draft,
  isMowerDeactivated,
  onAddYards,
  onOpenStopMenu,
}: RouteContentProps): JSX.Element {
  const { t } = useTranslation();
  // The stop list scrolls this view while a stop is dragged near its edge.
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { stops, setOrder, routesQuery } = draft;
  const { data: routes, error, isLoading, refetch } = routesQuery;
  // The draggable rows are slow to mount, so the rest of the screen appears first.
  const isListReady = useDeferredValue(true, false);
  const addAction = { label: t('route.addYards'), icon: Plus, onPress: onAddYards };

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {routes && error && getErrorCode(error) !== 'no_connection' ? (
        <RefreshErrorStrip onRetry={refetch} />
      ) : null}
      {!routes && stops.length > 0 && (
        <Callout
          icon={CloudOff}
          tone="neutral"
          title={t('plan.dayNotLoaded')}
          message={t('route.notLoaded')}
        />
      )}
      {isMowerDeactivated && (
        <Callout
          icon={UserX}
          tone="accent"
          title={t('route.deactivated.title')}
          message={t('route.deactivated.message')}
        />
      )}
      {stops.length === 0 && isLoading && (
        <>
          <Skeleton height={MAP_CARD_HEIGHT} />
          <SectionHeading title={t('route.stops')} />
          <ListSkeleton />
        </>
      )}
      {stops.length === 0 && !isLoading && (
        <EmptyState
          icon={routes ? RouteIcon : CloudOff}
          title={t(routes ? 'route.empty.title' : 'plan.dayNotLoaded')}
          message={t(routes ? 'route.empty.message' : 'route.notLoaded')}
        >
          {!isMowerDeactivated && (
            <Button {...addAction} variant={draft.hasUnsavedChanges ? 'secondary' : 'primary'} />
          )}
        </EmptyState>
      )}
      {stops.length > 0 && (
        <>
          <RouteMapCard stops={stops} onReorder={setOrder} />
          <SectionHeading
            title={t('route.stops')}
            count={stops.length}
            action={isMowerDeactivated ? undefined : addAction}
          />
          {isListReady ? (
            <StopList
              stops={stops}
              scrollRef={scrollRef}
              onReorder={setOrder}
              onOpenMenu={onOpenStopMenu}
            />
          ) : (
            <ListSkeleton />
          )}
        </>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.card },
});
