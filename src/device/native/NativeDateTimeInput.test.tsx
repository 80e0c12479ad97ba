import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

/** Returns the props that the system picker received. */
function openPicker(mode, value) {
  render(<NativeDateTimeInput mode={mode} label="Date" value={value} onChange={onChange} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('opens on the stored day in Los Angeles', () => {
  expect(openPicker('date', '2020-06-15').value.getDate()).toBe(15);
});

it.each([
  ['date', '2020-01-01', '2020-06-15'],
  ['time', '08:00', '23:30'],
])('reports the chosen local %s', (mode, value, expected) => {
  openPicker(mode, value).onValueChange({}, new Date(2020, 5, 15, 23, 30));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('changes nothing until a value is chosen', () => {
  openPicker('date', '2020-06-15');

  expect(onChange).not.toHaveBeenCalled();
});
