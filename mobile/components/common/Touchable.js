import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../styles/theme.js';

/** The base of every control: it has a role, a thumb-sized target and a pressed state. */
export function Touchable({ role = 'button', disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
