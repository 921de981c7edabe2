import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '@components/buttons/Button';
import { SelectField } from '@components/inputs/SelectField';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useDevice } from '@hooks/useDevice';
import { useFormatters } from '@hooks/useFormatters';
import { useValidatedForm } from '@hooks/useValidatedForm';
import type { DateRange } from '@typings/api';
import { countDaysBetween } from '@utils/dates';
import { MAX_REPORT_DAYS } from '@utils/reportRanges';

type CustomRangeSheetProps = {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
};

const FIELD_NAMES = ['from', 'to'] as const;

export function CustomRangeSheet({
  initialRange,
  onApply,
  onClose,
}: CustomRangeSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDevice();
  const [editedField, setEditedField] = useState<keyof DateRange | null>(null);
  const form = useValidatedForm({
    initialValues: initialRange,
    schema: v.pipe(
      v.object({ from: v.string(), to: v.string() }),
      v.forward(
        v.check(({ from, to }) => from <= to, t('reports.range.reversed')),
        ['to'],
      ),
      v.forward(
        v.check(
          ({ from, to }) => countDaysBetween(from, to) < MAX_REPORT_DAYS,
          t('reports.range.tooLong'),
        ),
        ['to'],
      ),
    ),
    async onSubmit(range) {
      onApply(range);
      onClose();
    },
  });

  return (
    <ModalSheet
      title={t('reports.periods.custom')}
      onClose={onClose}
      footer={<Button label={t('reports.range.apply')} onPress={form.submit} />}
    >
      {FIELD_NAMES.map(name => (
        <SelectField
          key={name}
          icon={Calendar}
          label={t(`reports.range.${name}`)}
          value={formatDate(form.values[name], 'withYear')}
          error={form.getError(name)}
          onPress={() => setEditedField(name)}
        />
      ))}
      {editedField && (
        <DatePicker
          value={form.values[editedField]}
          onDismiss={() => setEditedField(null)}
          onConfirm={date => {
            form.setValue(editedField, date);
            setEditedField(null);
          }}
        />
      )}
    </ModalSheet>
  );
}
