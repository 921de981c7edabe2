import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@components/inputs/ChoiceField';
import { useDevice } from '@hooks/useDevice';
import { useFormatters } from '@hooks/useFormatters';
import { useToday } from '@hooks/useToday';
import { listDates, shiftDate, type IsoDate } from '@utils/dates';
import { capitalizeText } from '@utils/format';

type MoveDateFieldProps = {
  /** The date that the jobs are on. The suggested dates follow it. */
  sourceDate: IsoDate;
  canKeepDate: boolean;
  /** Null keeps each job's date. */
  value: IsoDate | null;
  onChange: (date: IsoDate | null) => void;
};

const KEEP_DATE = 'keep';
const OTHER_DATE = 'other';
const SUGGESTED_DATE_COUNT = 3;

export function MoveDateField({
  sourceDate,
  canKeepDate,
  value,
  onChange,
}: MoveDateFieldProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDevice();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const firstDate = sourceDate < today ? today : shiftDate(sourceDate, 1);
  const suggestedDates = listDates(firstDate, shiftDate(firstDate, SUGGESTED_DATE_COUNT - 1));
  const dates = [...new Set([...suggestedDates, value ?? firstDate])].sort();
  const relativeLabels = { [today]: t('plan.today'), [shiftDate(today, 1)]: t('plan.tomorrow') };

  function selectOption(option: string): void {
    if (option === OTHER_DATE) {
      setIsPickerOpen(true);
    } else {
      onChange(option === KEEP_DATE ? null : option);
    }
  }

  return (
    <>
      <ChoiceField
        label={t('plan.move.date')}
        options={[
          ...(canKeepDate ? [{ value: KEEP_DATE, label: t('plan.move.keepDate') }] : []),
          ...dates.map(date => ({
            value: date,
            label: relativeLabels[date] ?? capitalizeText(formatDate(date)),
          })),
          { value: OTHER_DATE, label: t('plan.move.otherDate'), icon: Calendar },
        ]}
        value={value ?? KEEP_DATE}
        onChange={selectOption}
      />
      {isPickerOpen && (
        <DatePicker
          value={value ?? firstDate}
          minimumDate={today}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
