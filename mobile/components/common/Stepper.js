import { AccessibilityInfo, StyleSheet } from 'react-native';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { ListRow } from './ListRow.js';
import { Text } from './Text.js';

export function Stepper({ label, detail, range, value, onChange }) {
  const noun = label.toLowerCase();

  function changeValue(nextValue) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
  }

  return (
    <ListRow title={label} detail={detail}>
      <Row gap="xs">
        <IconButton
          icon="remove"
          label={`Fewer ${noun}`}
          disabled={value <= range.min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="heading" align="center" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add"
          label={`More ${noun}`}
          disabled={value >= range.max}
          onPress={() => changeValue(value + 1)}
        />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 30 } });
