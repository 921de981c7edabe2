import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { FormError } from '@components/feedback/FormError';
import { ChoiceField } from '@components/inputs/ChoiceField';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import { useYards } from '@hooks/useYards';
import type { IsoDate } from '@utils/dates';
import { getFirstName } from '@utils/format';
import { applyRouteSchedule, INTERVAL_WEEKS_OPTIONS } from '@utils/schedules';

type RepeatRouteSheetProps = {
  mowerId: string;
  mowerName: string;
  date: IsoDate;
  yardIds: string[];
  onClose: () => void;
};

const KEEP_INTERVALS = 0;

export function RepeatRouteSheet({
  mowerId,
  mowerName,
  date,
  yardIds,
  onClose,
}: RepeatRouteSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { saveYards } = useWrites();
  const showSnackbar = useSnackbar();
  const { data: allYards = [] } = useYards();
  const yards = yardIds.flatMap(
    yardId => allYards.find(yard => yard.id === yardId && !yard.archived) ?? [],
  );
  const scheduledCount = yards.filter(yard => yard.schedule).length;
  const [choice, setChoice] = useState(scheduledCount > 0 ? KEEP_INTERVALS : 1);

  const submit = useAsyncAction(
    async () => {
      const intervalWeeks = choice === KEEP_INTERVALS ? null : choice;
      await saveYards(applyRouteSchedule(yards, { mowerId, date, intervalWeeks }));
      showSnackbar({ text: t('route.repeat.saved', { count: yards.length }) });
      onClose();
    },
    { isErrorInline: true },
  );

  return (
    <ModalSheet
      title={t('route.repeat.title')}
      onClose={onClose}
      footer={
        <Button
          icon={Repeat}
          label={t('route.repeat.confirm', { count: yards.length })}
          isDisabled={yards.length === 0}
          isBusy={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <AppText color="textSecondary">
        {t('route.repeat.message', {
          name: getFirstName(mowerName),
          weekday: formatDate(date, 'weekday'),
          date: formatDate(date, 'short'),
        })}
      </AppText>
      <ChoiceField
        label={t('route.repeat.interval')}
        hint={
          scheduledCount > 0 ? t('route.repeat.replaces', { count: scheduledCount }) : undefined
        }
        options={[
          ...(scheduledCount > 0
            ? [{ value: KEEP_INTERVALS, label: t('route.repeat.keepIntervals') }]
            : []),
          ...INTERVAL_WEEKS_OPTIONS.map(count => ({
            value: count,
            label: t('route.repeat.every', { count }),
          })),
        ]}
        value={choice}
        onChange={setChoice}
      />
      <FormError message={submit.errorMessage} />
    </ModalSheet>
  );
}
