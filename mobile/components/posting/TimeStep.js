import { DAY_PARTS, getImpliedEndDate, resolveWindow } from '@embossa/domain/jobWindow.js';
import { formatTimeRange, formatWindow } from '@embossa/domain/timeFormat.js';
import {
  addCalendarDays,
  getLocalDate,
  getZoneAbbreviation,
  toZonedTime,
} from '@embossa/domain/timeZones.js';
import { useController } from 'react-hook-form';
import { useNow } from '../../hooks/useNow.js';
import { convertWindowToTiming, EMPTY_TIMING, resolveFormWindow } from '../../utils/jobForm.js';
import { DEVICE_ZONE } from '../../utils/labels.js';
import { Chip } from '../common/Chip.js';
import { ChoiceRow } from '../common/ChoiceCard.js';
import { DateTimeField } from '../common/DateTimeField.js';
import { FieldError } from '../common/Field.js';
import { Column, Row } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { DayPicker } from './DayPicker.js';

const DAY_PART_ICONS = {
  morning: 'partly-sunny-outline',
  afternoon: 'sunny-outline',
  evening: 'moon-outline',
};

function DayPartPicker({ timing, timeZone, now, onChange }) {
  // Until a day is chosen, the parts show the hours of a day on which all are available.
  const date = timing.date ?? addCalendarDays(getLocalDate(now, timeZone), 2);
  return (
    <Column gap="sm" role="radiogroup" aria-label="Part of the day">
      {Object.entries(DAY_PARTS).map(([preset, { label }]) => {
        const { window, error } = resolveWindow({ date, preset }, timeZone, now);
        return (
          <ChoiceRow
            key={preset}
            icon={DAY_PART_ICONS[preset]}
            title={label}
            detail={
              error
                ? 'Too soon or already over'
                : formatTimeRange(window.windowStart, window.windowEnd, timeZone)
            }
            disabled={Boolean(error)}
            isSelected={timing.preset === preset && !error}
            onPress={() => onChange({ ...EMPTY_TIMING, date: timing.date, preset })}
          />
        );
      })}
    </Column>
  );
}

function ZoneNotice({ location: { city, timeZone }, window, now }) {
  const instant = window?.windowStart ?? now;
  const title = `Times are local to ${city} (${getZoneAbbreviation(instant, timeZone)}).`;
  if (toZonedTime(instant, timeZone).offset === toZonedTime(instant, DEVICE_ZONE).offset)
    return <Notice icon="globe-outline" text={title} />;
  const text = window
    ? `That is ${formatWindow({ ...window, timeZone: DEVICE_ZONE })} where you are.`
    : 'Your phone is in another time zone.';
  return <Notice tone="warning" icon="globe-outline" title={title} text={text} />;
}

export function TimeStep({ form, editedJob }) {
  const now = useNow();
  const {
    field: { value: timing, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'timing' });
  const location = form.getValues('location');
  const { timeZone } = location;
  const { window, error } = resolveFormWindow({ timing, location }, now, editedJob);
  const isAsap = timing.preset === 'asap';
  const { startTime, endTime } = DAY_PARTS[timing.preset] ?? timing;
  const exact = window
    ? convertWindowToTiming(window, timeZone)
    : { ...timing, preset: null, startTime, endTime };
  const hasExactTimes = !timing.preset && Boolean(exact.date && exact.startTime && exact.endTime);
  const changeExact = (changes) => onChange({ ...exact, ...changes });

  return (
    <>
      <Chip
        role="checkbox"
        icon="flash-outline"
        label="As soon as possible"
        isSelected={isAsap}
        onPress={() => onChange({ ...EMPTY_TIMING, preset: isAsap ? null : 'asap' })}
      />
      <DayPicker
        value={timing.date}
        timeZone={timeZone}
        now={now}
        onChange={(date) =>
          onChange({
            ...timing,
            date,
            endDate: timing.endDate > date ? timing.endDate : null,
            preset: isAsap ? null : timing.preset,
          })
        }
      />
      <DayPartPicker timing={timing} timeZone={timeZone} now={now} onChange={onChange} />
      <Row align="flex-start">
        <DateTimeField
          fill
          mode="time"
          label="From"
          value={exact.startTime}
          onChange={(time) => changeExact({ startTime: time })}
        />
        <DateTimeField
          fill
          mode="time"
          label="Until"
          value={exact.endTime}
          onChange={(time) => changeExact({ endTime: time })}
        />
      </Row>
      {hasExactTimes && !fieldState.error && <FieldError message={error} />}
      {hasExactTimes && (
        <DateTimeField
          mode="date"
          label="Ends on"
          value={exact.endDate ?? getImpliedEndDate(exact)}
          minimumDate={exact.date}
          onChange={(endDate) => changeExact({ endDate })}
        />
      )}
      <ZoneNotice location={location} window={error ? undefined : window} now={now} />
    </>
  );
}
