import { type FormEvent, type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '@services/device/types';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    onConfirm(date);
  }

  return (
    <Modal transparent aria-label="System date dialog" onRequestClose={onDismiss}>
      <form className="date-picker" onSubmit={handleSubmit}>
        <input
          type="date"
          aria-label="Date picker"
          required
          value={date}
          min={minimumDate}
          max={maximumDate}
          onChange={event => setDate(event.target.value)}
        />
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </Modal>
  );
}
