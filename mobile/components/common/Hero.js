import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, space } from '../../styles/theme.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function Hero({ eyebrow, accessory, style, children, ...props }) {
  return (
    <LinearGradient {...gradients.hero} style={[styles.hero, style]} {...props}>
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      {eyebrow && (
        <Row justify="space-between">
          <Text variant="eyebrow" color={colors.gold} numberOfLines={2}>
            {eyebrow}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.sm,
    padding: 18,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.navy,
  },
  ring: { position: 'absolute', borderRadius: radii.round },
  outerRing: {
    top: -110,
    right: -100,
    width: 220,
    height: 220,
    borderWidth: 1,
    borderColor: colors.gold,
    opacity: 0.25,
  },
  innerRing: {
    top: -85,
    right: -75,
    width: 170,
    height: 170,
    borderWidth: 22,
    borderColor: colors.onDark,
    opacity: 0.05,
  },
});
