import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors, gradients, radii, space, tones } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { color: colors.onDark, backgroundColor: colors.primary },
  secondary: {
    color: colors.navy,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  soft: { color: colors.primary, backgroundColor: tones.primary.background },
  danger: { color: colors.onDark, backgroundColor: tones.danger.text },
  disabled: { color: colors.muted, backgroundColor: tones.neutral.background },
};

/** `needsNetwork` disables the button while the offline banner is showing. */
export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact,
  isLoading = false,
  disabled,
  needsNetwork,
  fill,
  style,
  ...props
}) {
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled || (needsNetwork && !isOnline));
  const { color, ...surface } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      // Android keeps its last state for an undefined value, and reads "busy" without a label.
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={label}
      style={[styles.button, !isCompact && styles.tall, fill && styles.fill, surface, style]}
      {...props}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient {...gradients.button} style={StyleSheet.absoluteFill} />
      )}
      <Row gap="sm" justify="center">
        {isLoading ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text variant="strong" color={color} align="center">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    overflow: 'hidden',
    maxWidth: '100%',
  },
  tall: { minHeight: 52 },
  fill: { flex: 1, paddingHorizontal: space.sm },
});
