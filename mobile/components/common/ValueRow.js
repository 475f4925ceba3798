import { StyleSheet } from 'react-native';
import { Column, SpreadRow } from './Layout.js';
import { Text } from './Text.js';

export function ValueRow({ label, detail, value, tone, isTotal }) {
  return (
    <SpreadRow>
      <Column style={styles.label}>
        <Text variant={isTotal ? 'heading' : 'body'}>{label}</Text>
        {Boolean(detail) && <Text variant="caption">{detail}</Text>}
      </Column>
      <Text variant={isTotal ? 'title' : 'strong'} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
