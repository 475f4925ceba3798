import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, space } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** With `isSelected` it is a radio button unless `role` says otherwise. Without, it is a button. */
export function Chip({ label, icon, trailingIcon, isSelected, style, ...props }) {
  const color = isSelected ? colors.onDark : colors.secondary;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      <Row gap="xs" justify="center">
        {icon && <Icon name={icon} size={16} color={isSelected ? colors.gold : colors.primary} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

/** A single choice among `{ value, label }` options that scrolls to the screen's edges. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.group}
      contentContainerStyle={styles.groupContent}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  groupContent: { gap: space.sm, paddingHorizontal: space.lg },
});
