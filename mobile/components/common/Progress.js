import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../styles/theme.js';
import { Row } from './Layout.js';

/** Decorative: the text beside it says the same. A null entry of `segmentTones` is an empty segment. */
export function ProgressSegments({ segmentTones }) {
  return (
    <Row gap="xs" aria-hidden>
      {segmentTones.map((tone, index) => (
        <View
          key={index}
          style={[styles.track, styles.segment, tone && { backgroundColor: tones[tone].text }]}
        />
      ))}
    </Row>
  );
}

export function ProgressBar({ label, fraction, color = colors.primary }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.round, backgroundColor: colors.hairline },
  segment: { flex: 1 },
});
