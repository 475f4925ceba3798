import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { space, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function OfflineBanner({ consequence = 'Changes need a connection.' }) {
  if (useIsOnline()) return null;
  return (
    <Row gap="sm" role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} tone="warning" />
      <Text variant="secondary" tone="warning">
        <Text variant="label" tone="warning">
          {"You're offline."}
        </Text>{' '}
        {consequence}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: tones.warning.background,
  },
});
