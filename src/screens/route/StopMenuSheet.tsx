import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Forward from 'lucide-react-native/icons/forward';
import ListEnd from 'lucide-react-native/icons/list-end';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { MenuSheet } from '@components/overlays/MenuSheet';
import type { Job } from '@typings/api';
import {
  getMovableJobs,
  getStopYardIds,
  isStopUnstarted,
  shiftYard,
  type Stop,
} from '@utils/routeDraft';

import type { RouteDraftState } from './useRouteDraft';

type StopMenuSheetProps = {
  stop: Stop;
  draft: RouteDraftState;
  onMove: (jobs: Job[]) => void;
  onClose: () => void;
};

export function StopMenuSheet({ stop, draft, onMove, onClose }: StopMenuSheetProps): JSX.Element {
  const { t } = useTranslation();
  const yardIds = getStopYardIds(draft.stops);
  const index = yardIds.indexOf(stop.yardId);
  const isMovable = getMovableJobs([stop]).length > 0;
  const remainingJobs = getMovableJobs(draft.stops.slice(index));
  const describePosition = (stopIndex: number): string =>
    t('route.stop.position', { position: stopIndex + 1, total: yardIds.length });

  function shiftStop(offset: 1 | -1): void {
    draft.setOrder(shiftYard(yardIds, stop.yardId, offset));
    AccessibilityInfo.announceForAccessibility(describePosition(index + offset));
  }

  return (
    <MenuSheet
      title={stop.name}
      subtitle={describePosition(index)}
      onClose={onClose}
      actions={[
        index > 0 && { icon: ArrowUp, title: t('route.stop.up'), onPress: () => shiftStop(-1) },
        index < yardIds.length - 1 && {
          icon: ArrowDown,
          title: t('route.stop.down'),
          onPress: () => shiftStop(1),
        },
        isMovable && {
          icon: Forward,
          title: t('route.stop.move'),
          subtitle: t('route.moveHint'),
          onPress: () => onMove(getMovableJobs([stop])),
        },
        isMovable &&
          remainingJobs.length > 1 && {
            icon: ListEnd,
            title: t('route.stop.moveRest'),
            subtitle: t('plan.move.subtitle', { count: remainingJobs.length }),
            onPress: () => onMove(remainingJobs),
          },
        isStopUnstarted(stop) && {
          icon: Trash2,
          tone: 'danger',
          title: t('route.stop.remove'),
          onPress: () => draft.removeStop(stop.yardId),
        },
      ]}
    />
  );
}
