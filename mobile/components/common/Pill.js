import { STATUS_LABELS } from '@embossa/domain/catalog.js';
import { formatDistance } from '@embossa/domain/distance.js';
import { StyleSheet } from 'react-native';
import { radii, space, statusTones, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function Pill({ label, icon, tone = 'neutral' }) {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

export function StatusPill({ status }) {
  return <Pill label={STATUS_LABELS[status]} tone={statusTones[status]} />;
}

export function DistancePill({ from, to }) {
  return from ? <Pill label={formatDistance(from, to)} icon="navigate" tone="primary" /> : null;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.field,
  },
});
