import Calendar from 'lucide-react-native/icons/calendar';
import Pause from 'lucide-react-native/icons/pause';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@components/inputs/ChoiceField';
import { SelectField } from '@components/inputs/SelectField';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { OptionSheet } from '@components/overlays/OptionSheet';
import { useActiveMembers } from '@hooks/useActiveMembers';
import { useDevice } from '@hooks/useDevice';
import { useFormatters } from '@hooks/useFormatters';
import { useTeam } from '@hooks/useTeam';
import { useToday } from '@hooks/useToday';
import type { ValidatedForm } from '@hooks/useValidatedForm';
import { DAYS_PER_WEEK } from '@utils/dates';
import { capitalizeText } from '@utils/format';
import { getNextDueDate, INTERVAL_WEEKS_OPTIONS } from '@utils/schedules';
import { NO_INTERVAL, type YardFormValues } from '@utils/yardForm';

type ScheduleFieldsProps = { form: ValidatedForm<YardFormValues> };

// The server's range of dates.
const FIRST_DATE_RANGE = { minimumDate: '2000-01-01', maximumDate: '2100-01-01' };

export function ScheduleFields({ form }: ScheduleFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const { intervalWeeks } = form.values;
  return (
    <>
      <ChoiceField
        label={t('yards.schedule.interval')}
        options={[
          { value: NO_INTERVAL, label: t('yards.schedule.none') },
          ...INTERVAL_WEEKS_OPTIONS.map(value => ({
            value,
            label: t('yards.schedule.everyWeeks', { count: value }),
          })),
        ]}
        value={intervalWeeks}
        onChange={value => form.setValue('intervalWeeks', value)}
      />
      {intervalWeeks !== NO_INTERVAL && (
        <>
          <MowerField form={form} />
          <RecurrenceFields form={form} />
        </>
      )}
    </>
  );
}

function MowerField({ form }: ScheduleFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const activeMembers = useActiveMembers().data ?? [];
  const mower = useTeam().data?.find(member => member.id === form.values.mowerId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        icon={UserRound}
        label={t('yards.schedule.mower')}
        value={mower?.displayName ?? t('yards.schedule.chooseMower')}
        hint={mower?.status === 'deactivated' ? t('yards.schedule.mowerDeactivated') : undefined}
        error={form.getError('mowerId')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('yards.schedule.mower')}
          options={activeMembers.map(member => ({
            value: member.id,
            label: member.displayName,
          }))}
          value={form.values.mowerId}
          onSelect={mowerId => form.setValue('mowerId', mowerId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function RecurrenceFields({ form }: ScheduleFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { formatDate, formatWeekday } = useFormatters();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { weekday, firstDate, isPaused } = form.values;
  const dueDate = getNextDueDate(form.values, useToday());

  return (
    <>
      <ChoiceField
        label={t('yards.schedule.weekday')}
        options={Array.from({ length: DAYS_PER_WEEK }, (_, value) => ({
          value,
          label: capitalizeText(formatWeekday(value, 'weekdayShort')),
        }))}
        value={weekday}
        onChange={value => form.setValue('weekday', value)}
      />
      <SelectField
        icon={Calendar}
        label={t('yards.schedule.firstDate')}
        value={formatDate(firstDate, 'withYear')}
        hint={dueDate ? t('yards.schedule.nextDue', { date: formatDate(dueDate) }) : undefined}
        onPress={() => setIsPickingDate(true)}
      />
      <ListGroup>
        <ListItem
          icon={Pause}
          title={t('yards.schedule.pause')}
          subtitle={t('yards.schedule.pauseHint')}
          selection={{ role: 'checkbox', isSelected: isPaused }}
          onPress={() => form.setValue('isPaused', !isPaused)}
        />
      </ListGroup>
      {isPickingDate && (
        <DatePicker
          {...FIRST_DATE_RANGE}
          value={firstDate}
          onConfirm={date => {
            setIsPickingDate(false);
            form.setValue('firstDate', date);
          }}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
