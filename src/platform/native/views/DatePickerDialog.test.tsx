import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePickerDialog } from './DatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<DatePickerDialog value="2026-03-14" onConfirm={onConfirm} onCancel={onCancel} />);
});

describe('DatePickerDialog', () => {
  it('opens at local midnight of the value', () => {
    expect(getDialogOptions().value).toEqual(new Date(2026, 2, 14));
  });

  it('confirms the local calendar day', () => {
    getDialogOptions().onValueChange({}, new Date(2026, 3, 15, 23, 30));

    expect(onConfirm).toHaveBeenCalledWith('2026-04-15');
  });

  it('cancels when the dialog is dismissed', () => {
    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });

  it('does not reopen when the callback props change', () => {
    screen.rerender(<DatePickerDialog value="2026-03-14" onConfirm={jest.fn()} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
