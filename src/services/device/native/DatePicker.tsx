import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay, parseISO } from 'date-fns';
import { useEffect, useEffectEvent, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/buttons/Button';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { colors } from '@theme/colors';
import { toIsoDate } from '@utils/dates';

import type { DatePickerProps } from '../types';

/** The pickers work in the phone's zone, and `parseISO` returns midnight in that zone. */
function getDateLimits({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

/** Opens the dialog once. The library's component would reset it at every render of its parent. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toIsoDate(date)));
  const dismissDialog = useEffectEvent(() => props.onDismiss());
  const getDateOptions = useEffectEvent(() => ({
    value: parseISO(props.value),
    ...getDateLimits(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateOptions(),
      mode: 'date',
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissDialog(),
      onError: () => dismissDialog(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

/** The calendar also reports a change while its month wheel turns, so a button confirms. */
export function IosDatePicker(props: DatePickerProps): JSX.Element {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseISO(props.value));

  return (
    <ModalSheet
      title={t('device.chooseDate')}
      onClose={props.onDismiss}
      footer={<Button label={t('common.done')} onPress={() => props.onConfirm(toIsoDate(date))} />}
    >
      <DateTimePicker
        {...getDateLimits(props)}
        mode="date"
        display="inline"
        value={date}
        locale={i18n.language}
        accentColor={colors.primary}
        style={styles.calendar}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
