import { parseZonedTime } from '@embossa/domain/timeZones.js';
import { IconButton } from '@embossa/mobile/components/common/IconButton.js';
import { Column, Row } from '@embossa/mobile/components/common/Layout.js';
import { Text } from '@embossa/mobile/components/common/Text.js';
import { Touchable } from '@embossa/mobile/components/common/Touchable.js';
import { colors, radii, space } from '@embossa/mobile/styles/theme.js';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function Day({ day, isSelected, isDisabled, onPress }) {
  const color = isDisabled ? colors.border : colors.text;
  return (
    <Touchable
      aria-label={day.toFormat('MMMM d, yyyy')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <Text variant="strong" align="center" color={isSelected ? colors.onDark : color}>
        {day.day}
      </Text>
    </Touchable>
  );
}

export function Calendar({ value, minimumDate, maximumDate, onChange }) {
  const [month, setMonth] = useState(() =>
    parseZonedTime(value || minimumDate || DateTime.now().toISODate()).startOf('month'),
  );
  const days = Array.from({ length: month.daysInMonth }, (_, index) => month.plus({ days: index }));
  const renderStep = (icon, label, duration) => (
    <IconButton icon={icon} label={label} isPlain onPress={() => setMonth(month.plus(duration))} />
  );

  return (
    <Column style={styles.calendar}>
      <Row gap="none">
        {renderStep('play-back-outline', 'Previous year', { years: -1 })}
        {renderStep('chevron-back', 'Previous month', { months: -1 })}
        <Column fill>
          <Text variant="heading" align="center">
            {month.toFormat('MMM yyyy')}
          </Text>
        </Column>
        {renderStep('chevron-forward', 'Next month', { months: 1 })}
        {renderStep('play-forward-outline', 'Next year', { years: 1 })}
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" align="center" style={styles.cell}>
            {weekday}
          </Text>
        ))}
        {WEEKDAYS.slice(0, month.weekday % 7).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map((day) => {
          const date = day.toISODate();
          return (
            <Day
              key={date}
              day={day}
              isSelected={date === value}
              isDisabled={date < minimumDate || date > maximumDate}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -space.md },
  // Tall enough for six weeks, so that the buttons above stay in place from month to month.
  grid: { minHeight: 284, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  cell: { width: '14.28%', borderRadius: radii.button },
  selected: { backgroundColor: colors.primary },
});
