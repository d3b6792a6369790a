import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/platform/DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DATES = {
  value: new Date(2027, 5, 12),
  minimumDate: new Date(2027, 5, 1),
  maximumDate: new Date(2027, 5, 30),
};
const CHOSEN_DATE = new Date(2027, 5, 19);

function buildPicker(props) {
  return (
    <DatePicker
      title="Date"
      mode="date"
      {...DATES}
      onConfirm={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('opens the dialog with the value and its limits', async () => {
    await render(buildPicker());

    expect(getDialogOptions()).toMatchObject({ mode: 'date', ...DATES });
  });

  test('does not reopen the dialog when its parent renders again', async () => {
    await render(buildPicker());

    await screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('passes the chosen date to the latest onConfirm', async () => {
    const onConfirm = jest.fn();
    await render(buildPicker());
    await screen.rerender(buildPicker({ onConfirm }));

    getDialogOptions().onValueChange({}, CHOSEN_DATE);

    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  test('closes the dialog when it unmounts', async () => {
    await render(buildPicker());

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const getPicker = () => screen.container.queryAll((node) => node.type === 'DateTimePicker')[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('shows a calendar with the value and its limits', async () => {
    await render(buildPicker());

    expect(getPicker().props).toMatchObject({ display: 'inline', ...DATES });
  });

  test('confirms the chosen date once, on Done', async () => {
    const onConfirm = jest.fn();
    await render(buildPicker({ onConfirm }));

    await fireEvent(getPicker(), 'valueChange', {}, CHOSEN_DATE);
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });
});
