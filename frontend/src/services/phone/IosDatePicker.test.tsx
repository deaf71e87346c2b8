import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../i18n/i18n';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('./system', () => ({ system: { uses24HourClock: () => true } }));

async function openPicker(changes = {}) {
  const props = {
    mode: 'date',
    value: '2027-03-04',
    label: 'Due',
    language: 'en',
    onPick: jest.fn(),
    onCancel: jest.fn(),
    ...changes,
  };
  render(
    <I18nextProvider i18n={createI18n()}>
      <IosDatePicker {...props} />
    </I18nextProvider>,
  );
  await screen.findByText('Due');
  return props;
}

const nativePicker = () => DateTimePicker.mock.lastCall[0];
const turnTo = (date) => act(() => nativePicker().onValueChange({}, date));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('only the last choice is picked, on Done', async () => {
  const { onPick } = await openPicker();
  turnTo(new Date(2027, 2, 8, 12));
  turnTo(new Date(2027, 2, 9, 12));

  press('Done');

  expect(onPick.mock.calls).toEqual([['2027-03-09']]);
});

test('closing the sheet cancels the choice', async () => {
  const { onPick, onCancel } = await openPicker();
  turnTo(new Date(2027, 2, 9, 12));

  press('Close');

  expect(onCancel).toHaveBeenCalled();
  expect(onPick).not.toHaveBeenCalled();
});

test('a day before the minimum is picked as the minimum, which is what the picker shows', async () => {
  const { onPick } = await openPicker({ minimum: '2027-03-10' });

  press('Done');

  expect(onPick).toHaveBeenCalledWith('2027-03-10');
});

test("a time is shown in the app's language on the phone's own clock", async () => {
  await openPicker({ mode: 'time', value: '19:00', language: 'hi' });

  expect(nativePicker()).toMatchObject({ display: 'spinner', locale: 'hi@hours=h23' });
});
