import { DateTimePicker } from '@embossa/mobile/services/DateTimePicker.js';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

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

test("the picker opens on the value, whatever the device's time zone", async () => {
  await renderAsync(<DateTimePicker mode="date" title="Day" value="2027-06-30" />);

  expect(getNativeProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-06-30T12:00:00Z'),
  });
});

test.each([
  ['date', '2027-03-14'],
  ['time', '02:30'],
])('the %s picker gives wall-clock text', async (mode, expected) => {
  const onChange = jest.fn();
  await renderAsync(
    <DateTimePicker mode={mode} title="When" value={null} onChange={onChange} onClose={() => {}} />,
  );

  act(() => getNativeProps().onValueChange({}, new Date('2027-03-14T02:30:00Z')));
  confirmChoice();

  expect(onChange).toHaveBeenCalledWith(expected);
});
