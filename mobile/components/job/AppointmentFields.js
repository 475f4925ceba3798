import {
  getLocalDate,
  getLocalTime,
  getZoneAbbreviation,
  resolveLocalTime,
} from '@embossa/domain/timeZones.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DateTimeField } from '../common/DateTimeField.js';
import { Field } from '../common/Field.js';
import { Row } from '../common/Layout.js';

/** A day and a time in the job's zone, bound to a form field that holds an ISO instant. */
export function AppointmentFields({ control, name, job: { city, timeZone }, earliest, latest }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [skippedTimeError, setSkippedTimeError] = useState();
  const date = getLocalDate(value, timeZone);
  const time = getLocalTime(value, timeZone);

  function selectLocalTime(nextDate, nextTime) {
    const { instant, error } = resolveLocalTime(nextDate, nextTime, timeZone);
    setSkippedTimeError(error);
    if (instant) onChange(instant.toISOString());
  }

  return (
    <Field
      error={skippedTimeError ?? fieldState.error?.message}
      hint={`Local to ${city} (${getZoneAbbreviation(value, timeZone)}).`}
    >
      <Row gap="sm" align="flex-start">
        <DateTimeField
          fill
          mode="date"
          label="Day"
          value={date}
          minimumDate={getLocalDate(earliest, timeZone)}
          maximumDate={latest && getLocalDate(latest, timeZone)}
          onChange={(nextDate) => selectLocalTime(nextDate, time)}
        />
        <DateTimeField
          fill
          mode="time"
          label="Start time"
          value={time}
          onChange={(nextTime) => selectLocalTime(date, nextTime)}
        />
      </Row>
    </Field>
  );
}
