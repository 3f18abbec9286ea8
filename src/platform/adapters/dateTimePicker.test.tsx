import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidPicker, IosPicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DATE = new Date('2027-03-10T07:10:00+09:00');
const EVENT = { nativeEvent: { timestamp: DATE.getTime(), utcOffset: 540 } };

const createProps = () => ({
  mode: 'date',
  value: new Date(0),
  language: 'ja',
  isDark: false,
  accessibilityLabel: 'Date',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
});

beforeEach(() => jest.clearAllMocks());

test('the Android dialog opens once across renders', () => {
  render(<AndroidPicker {...createProps()} />).rerender(<AndroidPicker {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the Android dialog reports to the latest onChange', () => {
  const props = createProps();
  render(<AndroidPicker {...createProps()} />).rerender(<AndroidPicker {...props} />);

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange(EVENT, DATE);

  expect(props.onChange).toHaveBeenCalledWith(DATE);
});

test('the iOS picker reports the chosen date', () => {
  const props = createProps();
  render(<IosPicker {...props} />);

  jest.mocked(NativePicker).mock.lastCall[0].onValueChange(EVENT, DATE);

  expect(props.onChange).toHaveBeenCalledWith(DATE);
});
