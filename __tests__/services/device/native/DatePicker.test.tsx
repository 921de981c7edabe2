import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@locales/i18n';
import { AndroidDatePicker, IosDatePicker } from '@services/device/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const props = { value: '2027-06-08', onConfirm: jest.fn(), onDismiss: jest.fn() };
const lateEvening = new Date(2027, 5, 9, 23, 30);
const getDialogOptions = () => (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => render(<AndroidDatePicker {...props} />));

  test('the dialog opens on the local date', () => {
    expect(getDialogOptions().value).toEqual(new Date(2027, 5, 8));
  });

  test('the chosen local date is confirmed', () => {
    getDialogOptions().onValueChange({}, lateEvening);
    expect(props.onConfirm).toHaveBeenCalledWith('2027-06-09');
  });

  test('cancelling dismisses the picker', () => {
    getDialogOptions().onDismiss();
    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('a dialog that fails to open dismisses the picker', () => {
    getDialogOptions().onError(new Error('Not attached to an Activity'));
    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('rendering again does not reset the dialog', async () => {
    await screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

test('on iOS, only Done confirms the selected date', async () => {
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <IosDatePicker {...props} />
    </I18nextProvider>,
  );
  await fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, lateEvening);
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(props.onConfirm.mock.calls).toEqual([['2027-06-09']]);
});
