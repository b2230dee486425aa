import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../date-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATE = new Date(2030, 2, 31);
const MINIMUM_DATE = new Date(2030, 0, 1);

function renderPicker() {
  const listeners = { onChange: jest.fn(), onClose: jest.fn() };
  const props = { value: DATE, minimumDate: MINIMUM_DATE, colorScheme: 'dark', accentColor: 'red' };
  render(<NativeDatePicker {...props} {...listeners} />);
  return { ...listeners, libraryProps: DateTimePicker.mock.lastCall[0] };
}

test('asks for a day from the minimum date', () => {
  expect(renderPicker().libraryProps).toMatchObject({
    mode: 'date',
    value: DATE,
    minimumDate: MINIMUM_DATE,
  });
});

test('reports the chosen date', () => {
  const { libraryProps, onChange } = renderPicker();

  libraryProps.onValueChange({ nativeEvent: { timestamp: DATE.getTime() } }, DATE);

  expect(onChange).toHaveBeenCalledWith(DATE);
});

test('closes after a choice only where it is a dialog', () => {
  const { libraryProps, onClose } = renderPicker();

  libraryProps.onValueChange({ nativeEvent: { timestamp: DATE.getTime() } }, DATE);

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
