import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

export function ValueRow({ label, detail, value, tone, isTotal }) {
  return (
    <Row justify="space-between">
      <Column style={styles.label}>
        <Text variant={isTotal ? 'heading' : 'body'}>{label}</Text>
        {Boolean(detail) && <Text variant="caption">{detail}</Text>}
      </Column>
      <Text variant={isTotal ? 'title' : 'strong'} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '66%' },
});
