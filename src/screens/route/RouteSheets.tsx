import Forward from 'lucide-react-native/icons/forward';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@components/overlays/MenuSheet';
import { MoveJobsSheet } from '@components/planning/MoveJobsSheet';
import type { Job } from '@typings/api';
import type { IsoDate } from '@utils/dates';
import { getMovableJobs, getStopYardIds, type Stop } from '@utils/routeDraft';

import { RepeatRouteSheet } from './RepeatRouteSheet';
import { SelectJobsSheet } from './SelectJobsSheet';
import { StopMenuSheet } from './StopMenuSheet';
import type { RouteDraftState } from './useRouteDraft';
import { YardPickerSheet } from './YardPickerSheet';

export type RouteSheet =
  | { name: 'routeMenu' | 'yardPicker' | 'repeat' | 'selectJobs' }
  | { name: 'stopMenu'; stop: Stop }
  | { name: 'move'; jobs: Job[] };

type RouteSheetsProps = {
  sheet: RouteSheet;
  mowerId: string;
  mowerName: string;
  date: IsoDate;
  draft: RouteDraftState;
  /** Null closes the sheet. */
  onChange: (sheet: RouteSheet | null) => void;
};

/** Renders the one sheet that is open over Route Editor. */
export function RouteSheets({
  sheet,
  mowerId,
  mowerName,
  date,
  draft,
  onChange,
}: RouteSheetsProps): JSX.Element {
  const { t } = useTranslation();
  const closeSheet = (): void => onChange(null);
  const openMoveSheet = (jobs: Job[]): void => onChange({ name: 'move', jobs });
  const movableJobs = getMovableJobs(draft.stops);
  const yardIds = useMemo(() => getStopYardIds(draft.stops), [draft.stops]);

  switch (sheet.name) {
    case 'routeMenu':
      return (
        <MenuSheet
          title={mowerName}
          onClose={closeSheet}
          actions={[
            movableJobs.length > 0 && {
              icon: Forward,
              title: t('plan.move.title'),
              subtitle: t('route.moveHint'),
              onPress: () => onChange({ name: 'selectJobs' }),
            },
            {
              icon: Repeat,
              title: t('route.repeat.title'),
              subtitle: t('route.repeat.hint'),
              onPress: () => onChange({ name: 'repeat' }),
            },
          ]}
        />
      );
    case 'stopMenu':
      return (
        <StopMenuSheet
          stop={sheet.stop}
          draft={draft}
          onMove={openMoveSheet}
          onClose={closeSheet}
        />
      );
    case 'yardPicker':
      return (
        <YardPickerSheet
          mowerId={mowerId}
          date={date}
          routeYardIds={yardIds}
          onAdd={draft.addStops}
          onClose={closeSheet}
        />
      );
    case 'repeat':
      return (
        <RepeatRouteSheet
          mowerId={mowerId}
          mowerName={mowerName}
          date={date}
          yardIds={yardIds}
          onClose={closeSheet}
        />
      );
    case 'selectJobs':
      return <SelectJobsSheet jobs={movableJobs} onContinue={openMoveSheet} onClose={closeSheet} />;
    case 'move':
      return <MoveJobsSheet jobs={sheet.jobs} onClose={closeSheet} />;
  }
}
