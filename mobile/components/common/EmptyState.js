import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/** `action` holds the props of the Button for the next step. */
export function EmptyState({ icon, tone, title, text, action }) {
  return (
    <Column gap="md" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="figure" align="center">
        {title}
      </Text>
      {Boolean(text) && (
        <Text color={colors.secondary} align="center">
          {text}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 40, paddingHorizontal: space.xl },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
