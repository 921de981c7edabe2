import Calendar from 'lucide-react-native/icons/calendar';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/buttons/IconButton';
import { TextButton } from '@components/buttons/TextButton';
import { SummaryCard } from '@components/common/SummaryCard';
import { GradientHeader } from '@components/headers/GradientHeader';
import { RouteProgressBar } from '@components/jobs/RouteProgressBar';
import { useDevice } from '@hooks/useDevice';
import { useFormatters } from '@hooks/useFormatters';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { useSession } from '@hooks/useSession';
import { useToday } from '@hooks/useToday';
import type { Job } from '@typings/api';
import { getWeekStart, type IsoDate } from '@utils/dates';
import { capitalizeText, UNKNOWN_VALUE } from '@utils/format';
import { countJobs } from '@utils/routeProgress';

import { WeekStrip } from './WeekStrip';

type DayHeaderProps = {
  date: IsoDate;
  /** Undefined while the day is not loaded. */
  jobs: Job[] | undefined;
  onSelectDate: (date: IsoDate) => void;
  onMoveDay: () => void;
};

const FIGURE_NAMES = ['completed', 'remaining', 'skipped', 'flagged'] as const;

export function DayHeader({ date, jobs, onSelectDate, onMoveDay }: DayHeaderProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate, formatCount } = useFormatters();
  const { organization } = useSession();
  const { DatePicker } = useDevice();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // The month is abbreviated so that the title keeps to one line on every date.
  const title = `${formatDate(date, isNarrow ? 'weekdayShort' : 'weekday')}, ${formatDate(date, 'short')}`;
  const counts = countJobs(jobs ?? []);
  // On a small phone, a card of zeros would push the empty or error message out of view.
  const hasSummary = !isNarrow || counts.total > 0;
  const figures = FIGURE_NAMES.map(name => ({
    value: jobs ? formatCount(counts[name]) : UNKNOWN_VALUE,
    label: t(`home.figures.${name}`),
    isAlert: name === 'flagged' && counts.flagged > 0,
  }));

  return (
    <>
      <GradientHeader
        eyebrow={organization.name}
        title={capitalizeText(title)}
        actions={
          <>
            <IconButton
              icon={Calendar}
              label={t('home.chooseDate')}
              onPress={() => setIsPickerOpen(true)}
            />
            <IconButton
              icon={CloudRain}
              label={t('home.moveDay')}
              isDisabled={!jobs?.some(job => job.status === 'scheduled')}
              onPress={onMoveDay}
            />
          </>
        }
        summary={
          hasSummary && (
            <SummaryCard figures={figures}>
              <RouteProgressBar counts={counts} />
            </SummaryCard>
          )
        }
      >
        <WeekStrip selectedDate={date} today={today} onSelect={onSelectDate} />
        {getWeekStart(date) !== getWeekStart(today) && (
          <TextButton
            icon={Undo2}
            color="accentOnDark"
            label={t('home.backToToday')}
            onPress={() => onSelectDate(today)}
          />
        )}
      </GradientHeader>
      {isPickerOpen && (
        <DatePicker
          value={date}
          onConfirm={newDate => {
            setIsPickerOpen(false);
            onSelectDate(newDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
