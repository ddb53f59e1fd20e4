import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from './dateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2030, 0, 1, 12);
const CHOSEN_DATE = new Date(2030, 0, 9, 12);
const DIALOG_COUNT = Platform.select({ android: 1, ios: 0 });

const createPicker = (props) => (
  <dateTimePicker.Picker mode="date" value={INITIAL_DATE} onChange={() => {}} {...props} />
);
const getNativeProps = () =>
  Platform.select({ android: DateTimePickerAndroid.open, ios: NativeDateTimePicker }).mock
    .lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test('the native picker gets the date range', () => {
  const range = { minimumDate: INITIAL_DATE, maximumDate: CHOSEN_DATE };
  render(createPicker(range));
  expect(getNativeProps()).toMatchObject(range);
});

test('the chosen date reaches the latest onChange', () => {
  const onChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onChange }));
  getNativeProps().onValueChange({}, CHOSEN_DATE);
  expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
});

test("a render does not reopen Android's dialog", () => {
  render(createPicker());
  screen.rerender(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(DIALOG_COUNT);
});

test("unmounting closes Android's dialog", () => {
  render(createPicker());
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(DIALOG_COUNT);
});

test('an Android dialog that fails to open counts as dismissed', () => {
  const onDismiss = jest.fn();
  DateTimePickerAndroid.open.mockImplementationOnce(({ onError }) =>
    onError(new Error('No activity')),
  );
  render(createPicker({ onDismiss }));
  expect(onDismiss).toHaveBeenCalledTimes(DIALOG_COUNT);
});
