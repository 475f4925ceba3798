import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" color={colors.onDark} align="center" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function IconButton({ icon, label, badgeCount, isPlain, disabled, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, !isPlain && styles.outlined]}
      {...props}
    >
      <Icon name={icon} color={disabled ? colors.border : colors.text} />
      <CountBadge count={badgeCount} style={styles.corner} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  outlined: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  badge: {
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: tones.danger.text,
  },
  corner: { position: 'absolute', top: -5, right: -5 },
});
