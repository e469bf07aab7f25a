import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateInput } from './DeviceDateInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

interface PickerProps {
  value: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

function openPicker(onChange = jest.fn()) {
  render(
    <DeviceDateInput
      accessibilityLabel="From"
      value="2027-03-01"
      formattedValue="1 Mar 2027"
      language="en"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('From').props as PickerProps;
  fireEvent.press(screen.getByLabelText('From'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] as PickerProps;
}

test('opens at local midnight of its value', () => {
  expect(openPicker().value).toEqual(new Date(2027, 2, 1));
});

test('reports the local calendar day that the user picks', () => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange({}, new Date(2027, 2, 9, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-03-09');
});
