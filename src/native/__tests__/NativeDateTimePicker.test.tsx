import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker, IosDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/design/Dialog', () => {
  const { Button } = jest.requireActual('react-native');
  return {
    Dialog: ({ actions: [action], children }) => (
      <>
        {children}
        <Button title={action.label} onPress={action.onPress} />
      </>
    ),
  };
});

function createProps(mode) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  return { title: 'When', mode, value: '2027-03-01T08:00', uses24HourClock: true, ...callbacks };
}

const getAndroidDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

afterEach(() => jest.clearAllMocks());

test('Android asks for the date and then the time', () => {
  const props = createProps('datetime');
  render(<AndroidDateTimePicker {...props} />);

  act(() => getAndroidDialog().onValueChange({}, new Date('2027-03-14T08:00Z')));
  act(() => getAndroidDialog().onValueChange({}, new Date('2027-03-14T02:30Z')));

  expect(DateTimePickerAndroid.open.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
  expect(props.onConfirm.mock.calls).toEqual([['2027-03-14T02:30']]);
});

test('a re-render does not reopen the Android dialog, and its callback is the one called', () => {
  const newProps = createProps('time');
  render(<AndroidDateTimePicker {...createProps('time')} />);

  screen.rerender(<AndroidDateTimePicker {...newProps} />);
  getAndroidDialog().onDismiss();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(newProps.onCancel).toHaveBeenCalledTimes(1);
});

test.each([
  ['datetime', undefined, new Date(2027, 2, 2, 21, 15)],
  ['time', 'UTC', new Date('2027-03-02T21:15Z')],
])('the iOS %s picker uses the zone %s and confirms a wall-clock value', (mode, zoneName, date) => {
  const props = createProps(mode);
  render(<IosDateTimePicker {...props} />);
  const [pickerProps] = DateTimePicker.mock.lastCall;

  act(() => pickerProps.onValueChange({}, date));
  fireEvent.press(screen.getByText('Done'));

  expect(pickerProps.timeZoneName).toBe(zoneName);
  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-02T21:15');
});
