import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@components/common/StatusTag';
import { Row } from '@components/layout/Stack';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import { getDistinctYardName, getFirstName, getStreetLine, joinDetails } from '@utils/format';
import type { YardOption } from '@utils/yardOptions';

type YardOptionRowProps = {
  option: YardOption;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: (yardId: string) => void;
};

const TAG_APPEARANCES = {
  due: { icon: Clock, tone: 'success' },
  dueLater: { icon: Clock, tone: 'neutral' },
  planned: { icon: CalendarCheck, tone: 'neutral' },
  onOtherRoute: { icon: TriangleAlert, tone: 'accent' },
} as const;

export const YardOptionRow = memo(function YardOptionRowView({
  option,
  isSelected,
  isDisabled,
  onToggle,
}: YardOptionRowProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { yard, availability, date, job } = option;
  const isUnscheduled = availability === 'unscheduled';

  return (
    <ListItem
      title={yard.name}
      subtitle={joinDetails(
        getDistinctYardName(yard) && getStreetLine(yard.address),
        isUnscheduled && date && t('route.picker.lastMowed', { date: formatDate(date, 'short') }),
      )}
      selection={{ role: 'checkbox', isSelected }}
      isDisabled={isDisabled}
      onPress={() => onToggle(yard.id)}
    >
      {!isUnscheduled && date && (
        <Row>
          <StatusTag
            {...TAG_APPEARANCES[availability]}
            label={t(`route.picker.${availability}`, {
              date: formatDate(date),
              name: getFirstName(job?.mowerName ?? ''),
            })}
          />
        </Row>
      )}
    </ListItem>
  );
});
