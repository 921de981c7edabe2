import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/common/SectionHeading';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import type { Route } from '@typings/api';
import type { IsoDate } from '@utils/dates';
import { capitalizeText } from '@utils/format';

type UpcomingRoutesProps = { routes: Route[]; onSelectDate: (date: IsoDate) => void };

export function UpcomingRoutes({ routes, onSelectDate }: UpcomingRoutesProps): JSX.Element | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (routes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('today.upcoming')} />
      <ListGroup>
        {routes.map(route => (
          <ListItem
            key={route.id}
            icon={CalendarDays}
            title={capitalizeText(formatDate(route.date, 'long'))}
            subtitle={t('today.stopCount', { count: route.jobs.length })}
            onPress={() => onSelectDate(route.date)}
          />
        ))}
      </ListGroup>
    </>
  );
}
