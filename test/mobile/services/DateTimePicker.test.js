import { DateTimePicker } from '@embossa/mobile/services/DateTimePicker.js';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const DRIVERS = {
  ios: {
    getNativeProps: () => screen.UNSAFE_getByType(NativePicker).props,
    confirmChoice: () => fireEvent.press(screen.getByText('Done')),
  },
  android: {
    getNativeProps: () => DateTimePickerAndroid.open.mock.calls.at(-1)[0],
    confirmChoice() {},
  },
};

const { getNativeProps, confirmChoice } = DRIVERS[Platform.OS];

beforeEach(() => {
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation(() => {});
});

test("the date picker's limit is the start of that day on the device", async () => {
  await renderAsync(
    <DateTimePicker mode="date" title="Day" value="2027-06-30" minimumDate="2027-06-15" />,
  );

  expect(getNativeProps().minimumDate).toEqual(new Date(2027, 5, 15));
});

test.each([
  { mode: 'date', pickedDate: new Date(2027, 2, 14, 23, 59), expected: '2027-03-14' },
  { mode: 'time', pickedDate: new Date('2027-03-14T02:30:00Z'), expected: '02:30' },
])('the $mode picker gives wall-clock text', async ({ mode, pickedDate, expected }) => {
  const onChange = jest.fn();
  await renderAsync(
    <DateTimePicker mode={mode} title="When" value={null} onChange={onChange} onClose={() => {}} />,
  );

  act(() => getNativeProps().onValueChange({}, pickedDate));
  confirmChoice();

  expect(onChange).toHaveBeenCalledWith(expected);
});
