import { StyleSheet } from 'react-native';
import { colors, radii, shadows, tones } from '../../styles/theme.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <Row gap="xs" role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="strong"
              align="center"
              color={isSelected ? colors.text : colors.secondary}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radii.button, backgroundColor: tones.neutral.background },
  segment: { flex: 1, borderRadius: radii.field },
  selected: {
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
