import { formatDate } from '@embossa/domain/timeFormat.js';
import { parseZonedTime } from '@embossa/domain/timeZones.js';
import { Button } from '@embossa/mobile/components/common/Button.js';
import { Chip } from '@embossa/mobile/components/common/Chip.js';
import { Field } from '@embossa/mobile/components/common/Field.js';
import { Row } from '@embossa/mobile/components/common/Layout.js';
import { SegmentedControl } from '@embossa/mobile/components/common/SegmentedControl.js';
import { Sheet } from '@embossa/mobile/components/common/Sheet.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from './Calendar.js';

const HOURS = Array.from({ length: 12 }, (_, hour) => ({ value: hour, label: String(hour || 12) }));
const MINUTES = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5,
  label: `:${String(index * 5).padStart(2, '0')}`,
}));
const PERIODS = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

function NumberGrid({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <Row gap="xs" wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          />
        ))}
      </Row>
    </Field>
  );
}

function TimeGrid({ value, onChange }) {
  const [time, setTime] = useState(parseZonedTime(value || '12:00'));
  const hourOfPeriod = time.hour % 12;
  const periodStart = time.hour - hourOfPeriod;
  const text = time.toFormat('HH:mm');
  return (
    <>
      <NumberGrid
        label="Hour"
        options={HOURS}
        value={hourOfPeriod}
        onChange={(hour) => setTime(time.set({ hour: periodStart + hour }))}
      />
      <NumberGrid
        label="Minute"
        options={MINUTES}
        value={time.minute}
        onChange={(minute) => setTime(time.set({ minute }))}
      />
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={periodStart}
        onChange={(start) => setTime(time.set({ hour: start + hourOfPeriod }))}
      />
      <Button label={`Use ${formatDate(text, 'h:mm a')}`} onPress={() => onChange(text)} />
    </>
  );
}

export function DateTimePicker({ mode, title, onChange, onClose, ...props }) {
  const Picker = mode === 'date' ? Calendar : TimeGrid;
  function selectValue(value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet title={title} worksOffline onClose={onClose}>
      <Picker {...props} onChange={selectValue} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ cell: { flexBasis: '15%', flexGrow: 1, paddingHorizontal: 0 } });
