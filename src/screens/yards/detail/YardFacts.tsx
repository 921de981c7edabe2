import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Repeat from 'lucide-react-native/icons/repeat';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import { useTeam } from '@hooks/useTeam';
import { useToday } from '@hooks/useToday';
import type { Job, Yard } from '@typings/api';
import { shiftDate } from '@utils/dates';
import { capitalizeText, joinDetails } from '@utils/format';
import { describeSchedule, getNextDueDate } from '@utils/schedules';

type YardFactsProps = { yard: Yard; nextJob: Job | undefined; onEdit: () => void };

export function YardFacts({ yard, nextJob, onEdit }: YardFactsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const { schedule } = yard;
  const mower = useTeam().data?.find(member => member.id === schedule?.mowerId);
  const fromDate = yard.lastMowedDate === today ? shiftDate(today, 1) : today;
  const dueDate = schedule && !yard.archived ? getNextDueDate(schedule, fromDate) : null;
  const dueText = dueDate && t('yards.schedule.nextDue', { date: formatDate(dueDate, 'short') });

  return (
    <ListGroup>
      {yard.clientName ? (
        <ListItem icon={UserRound} title={yard.clientName} subtitle={t('yards.field.clientName')} />
      ) : null}
      {yard.gateCode ? (
        <ListItem
          icon={KeyRound}
          tone="accent"
          title={yard.gateCode}
          subtitle={t('yards.field.gateCode')}
        />
      ) : null}
      {yard.notes ? (
        <ListItem icon={StickyNote} title={t('yards.field.notes')} subtitle={yard.notes} />
      ) : null}
      {(schedule || !yard.archived) && (
        <ListItem
          icon={Repeat}
          title={
            schedule ? describeSchedule(schedule, t, formatWeekday) : t('yards.detail.noSchedule')
          }
          subtitle={
            schedule ? joinDetails(mower?.displayName, dueText) : t('yards.detail.addSchedule')
          }
          onPress={onEdit}
        />
      )}
      {nextJob && (
        <ListItem
          icon={CalendarCheck}
          title={capitalizeText(formatDate(nextJob.date, 'long'))}
          subtitle={t('yards.detail.onRoute', { name: nextJob.mowerName })}
          onPress={() =>
            navigation.navigate('RouteEditor', { mowerId: nextJob.mowerId, date: nextJob.date })
          }
        />
      )}
    </ListGroup>
  );
}
