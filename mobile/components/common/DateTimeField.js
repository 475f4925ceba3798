import { formatDate } from '@embossa/domain/timeFormat.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { PickerField } from './PickerField.js';

const MODES = {
  date: { icon: 'calendar-outline', pattern: 'MMM d, yyyy' },
  time: { icon: 'time-outline', pattern: 'h:mm a' },
};

/** `value` is wall-clock text with no zone: "YYYY-MM-DD" for a date, "HH:mm" for a time. */
export function DateTimeField({ mode, value, onChange, minimumDate, maximumDate, ...fieldProps }) {
  const { DateTimePicker } = useServices();
  const picker = useDisclosure();
  const { icon, pattern } = MODES[mode];
  return (
    <>
      <PickerField
        icon={icon}
        text={value && formatDate(value, pattern)}
        placeholder="Choose"
        onPress={picker.open}
        {...fieldProps}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
