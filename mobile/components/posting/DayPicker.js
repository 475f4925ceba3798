import { getEarliestStart } from '@embossa/domain/jobWindow.js';
import { WINDOW_MAX_LEAD_DAYS } from '@embossa/domain/limits.js';
import { formatDate } from '@embossa/domain/timeFormat.js';
import { addCalendarDays, getLocalDate } from '@embossa/domain/timeZones.js';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { colors, space } from '../../styles/theme.js';
import { ChoiceCard } from '../common/ChoiceCard.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';

const DAY_OFFSETS = [0, 1, 2, 3];

function DayLabel({ date, today, isDisabled }) {
  return (
    <>
      <Text variant="secondary" maxFontSizeMultiplier={1.2}>
        {date === today ? 'Today' : formatDate(date, 'EEE')}
      </Text>
      <Text variant="figure" color={isDisabled ? colors.muted : colors.text}>
        {formatDate(date, 'd')}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'MMM')}
      </Text>
    </>
  );
}

export function DayPicker({ value, timeZone, now, onChange }) {
  const { DateTimePicker } = useServices();
  const calendar = useDisclosure();
  const today = getLocalDate(now, timeZone);
  const earliestDate = getLocalDate(getEarliestStart(now), timeZone);
  const dates = DAY_OFFSETS.map((offset) => addCalendarDays(today, offset));
  const isCalendarDate = Boolean(value) && !dates.includes(value);

  return (
    <>
      <Row gap="sm" align="stretch" role="radiogroup" aria-label="Day">
        {dates.map((date) => (
          <ChoiceCard
            key={date}
            aria-label={formatDate(date, 'EEEE, MMMM d')}
            isSelected={date === value}
            disabled={date < earliestDate}
            onPress={() => onChange(date)}
            style={styles.day}
          >
            <DayLabel date={date} today={today} isDisabled={date < earliestDate} />
          </ChoiceCard>
        ))}
        <ChoiceCard
          aria-label={isCalendarDate ? `More days: ${formatDate(value)}` : 'More days'}
          isSelected={isCalendarDate}
          onPress={calendar.open}
          style={styles.day}
        >
          {isCalendarDate ? (
            <DayLabel date={value} today={today} />
          ) : (
            <>
              <Icon name="calendar-outline" size={22} tone="primary" />
              <Text variant="secondary" maxFontSizeMultiplier={1.2}>
                More
              </Text>
            </>
          )}
        </ChoiceCard>
      </Row>
      {calendar.isOpen && (
        <DateTimePicker
          mode="date"
          title="Choose a day"
          value={value}
          minimumDate={earliestDate}
          maximumDate={addCalendarDays(today, WINDOW_MAX_LEAD_DAYS - 1)}
          onChange={onChange}
          onClose={calendar.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 0, paddingVertical: space.md },
});
