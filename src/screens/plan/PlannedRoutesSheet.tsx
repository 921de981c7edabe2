import { Fragment, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/common/SectionHeading';
import { StopNumber } from '@components/jobs/StopNumber';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useFormatters } from '@hooks/useFormatters';
import { getStreetLine } from '@utils/format';
import { countAddedStops, type PlannedRoute } from '@utils/weekPlan';

type PlannedRoutesSheetProps = { mowerName: string; routes: PlannedRoute[]; onClose: () => void };

export function PlannedRoutesSheet({
  mowerName,
  routes,
  onClose,
}: PlannedRoutesSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <ModalSheet
      title={mowerName}
      subtitle={t('plan.week.stopCount', { count: countAddedStops(routes) })}
      onClose={onClose}
    >
      {routes.map(({ date, yardIds, addedYards }) => (
        <Fragment key={date}>
          <SectionHeading title={formatDate(date, 'long')} count={addedYards.length} />
          <ListGroup>
            {addedYards.map(yard => (
              <ListItem
                key={yard.id}
                leading={<StopNumber sequence={yardIds.indexOf(yard.id) + 1} />}
                title={yard.name}
                subtitle={getStreetLine(yard.address)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </ModalSheet>
  );
}
