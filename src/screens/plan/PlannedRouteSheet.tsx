import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StopNumber } from '@components/jobs/StopNumber';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useFormatters } from '@hooks/useFormatters';
import { capitalizeText, getStreetLine, joinDetails } from '@utils/format';
import type { PlannedRoute } from '@utils/weekPlan';

type PlannedRouteSheetProps = { mowerName: string; route: PlannedRoute; onClose: () => void };

export function PlannedRouteSheet({
  mowerName,
  route,
  onClose,
}: PlannedRouteSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, yardIds, addedYards } = route;
  const savedCount = yardIds.length - addedYards.length;

  return (
    <ModalSheet
      title={mowerName}
      subtitle={joinDetails(
        capitalizeText(formatDate(date, 'long')),
        savedCount > 0 && t('plan.week.afterSaved', { count: savedCount }),
      )}
      onClose={onClose}
    >
      <ListGroup>
        {addedYards.map((yard, index) => (
          <ListItem
            key={yard.id}
            leading={<StopNumber sequence={savedCount + index + 1} />}
            title={yard.name}
            subtitle={getStreetLine(yard.address)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
