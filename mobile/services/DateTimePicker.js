import { getLocalDate, getLocalTime, parseZonedTime } from '@embossa/domain/timeZones.js';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/common/Button.js';
import { Sheet } from '../components/common/Sheet.js';
import { colors } from '../styles/theme.js';
import { DEVICE_ZONE } from '../utils/labels.js';

// A time is picked in UTC, where no clock change skips one. A date is picked in the device's zone,
// because Android's calendar applies its limits there whatever timeZoneName says.
const TIME_PICKER_ZONE = 'UTC';

const parseDeviceDate = (date, time) => parseZonedTime(`${date}T${time}`, DEVICE_ZONE).toJSDate();

const formatValue = (mode, date) =>
  mode === 'date' ? getLocalDate(date, DEVICE_ZONE) : getLocalTime(date, TIME_PICKER_ZONE);

function buildNativeProps({ mode, value, minimumDate, maximumDate }) {
  if (mode === 'time')
    return {
      mode,
      timeZoneName: TIME_PICKER_ZONE,
      value: parseZonedTime(value || '12:00', TIME_PICKER_ZONE).toJSDate(),
    };
  return {
    mode,
    value: parseDeviceDate(value || minimumDate || getLocalDate(new Date(), DEVICE_ZONE), '12:00'),
    minimumDate: minimumDate && parseDeviceDate(minimumDate, '00:00'),
    maximumDate: maximumDate && parseDeviceDate(maximumDate, '23:59'),
  };
}

// The imperative API opens the dialog once. The component form would reset it on every render.
function AndroidPicker({ onChange, onClose, ...props }) {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildNativeProps(props),
      onDismiss: onClose,
      onValueChange(event, date) {
        onClose();
        onChange(formatValue(mode, date));
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function IosPicker({ title, onChange, onClose, ...props }) {
  const nativeProps = buildNativeProps(props);
  const [date, setDate] = useState(nativeProps.value);

  function confirmValue() {
    onClose();
    onChange(formatValue(props.mode, date));
  }

  return (
    <Sheet title={title} worksOffline onClose={onClose}>
      <NativePicker
        {...nativeProps}
        value={date}
        onValueChange={(event, picked) => setDate(picked)}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.picker}
      />
      <Button label="Done" onPress={confirmValue} />
    </Sheet>
  );
}

/**
 * Open while mounted. Takes `mode` ("date" or "time"), `title`, `value`, `minimumDate`,
 * `maximumDate`, `onChange` and `onClose`, with dates as "YYYY-MM-DD" and times as "HH:mm".
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
