import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('./system', () => ({ system: { uses24HourClock: () => true } }));

function openPicker(changes = {}) {
  const props = {
    mode: 'date',
    value: '2027-03-04',
    label: 'Due',
    language: 'en',
    onPick: jest.fn(),
    onCancel: jest.fn(),
    ...changes,
  };
  render(<AndroidDatePicker {...props} />);
  return { props, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test('the dialog opens on the given day, within the given days', () => {
  const { dialog } = openPicker({ minimum: '2027-03-01', maximum: '2027-03-31' });

  expect(dialog).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 4, 12),
    minimumDate: new Date(2027, 2, 1, 12),
    maximumDate: new Date(2027, 2, 31, 12),
  });
});

test("a picked day is the day on the phone's own calendar", () => {
  const { props, dialog } = openPicker();

  dialog.onValueChange({}, new Date(2027, 2, 9, 0, 30));

  expect(props.onPick).toHaveBeenCalledWith('2027-03-09');
});

test('a picked time has two digits each for hours and minutes', () => {
  const { props, dialog } = openPicker({ mode: 'time', value: '19:00' });

  dialog.onValueChange({}, new Date(2027, 2, 9, 7, 5));

  expect(props.onPick).toHaveBeenCalledWith('07:05');
});

test('a time past the maximum becomes the maximum', () => {
  const { props, dialog } = openPicker({ mode: 'time', value: '19:00', maximum: '21:00' });

  dialog.onValueChange({}, new Date(2027, 2, 9, 23, 0));

  expect(props.onPick).toHaveBeenCalledWith('21:00');
});

test('dismissing the dialog cancels', () => {
  const { props, dialog } = openPicker();

  dialog.onDismiss();

  expect(props.onCancel).toHaveBeenCalled();
});

test('a render of the form behind it leaves the dialog as the user has it', () => {
  const { props } = openPicker();

  screen.rerender(<AndroidDatePicker {...props} onPick={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the dialog closes when the picker is unmounted', () => {
  openPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
