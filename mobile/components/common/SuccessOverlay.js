import { Animated, StyleSheet } from 'react-native';
import { useEntranceProgress } from '../../hooks/useEntranceProgress.js';
import { colors, space } from '../../styles/theme.js';
import { Hero } from './Hero.js';
import { Seal } from './Seal.js';
import { Text } from './Text.js';

export function SuccessOverlay({ title, text }) {
  const progress = useEntranceProgress();
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [1.6, 1] });
  return (
    <Animated.View
      role="status"
      style={[StyleSheet.absoluteFill, styles.overlay, { opacity: progress }]}
    >
      <Hero style={styles.card}>
        <Animated.View style={{ transform: [{ scale }] }}>
          <Seal size={96} />
        </Animated.View>
        <Text variant="title" color={colors.onDark} align="center">
          {title}
        </Text>
        <Text color={colors.onDarkMuted} align="center">
          {text}
        </Text>
      </Hero>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'center',
    padding: 40,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
  card: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: space.xl },
});
