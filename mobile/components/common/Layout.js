import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme.js';

// `gap` is a key of the theme's space scale, and `fill` takes the room that is left in a Row.

export function Row({ gap = 'md', align = 'center', justify, wrap, fill, style, ...props }) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      style={[styles.row, layout, wrap && styles.wrap, fill && styles.fill, style]}
      {...props}
    />
  );
}

/** Two items at opposite ends of a line. The second wraps below if they don't fit. */
export function SpreadRow({ fill, children }) {
  return (
    <View style={[styles.row, styles.wrap, styles.spread, fill && styles.fill]}>{children}</View>
  );
}

export function Column({ gap, align, fill, style, ...props }) {
  return (
    <View style={[{ gap: space[gap], alignItems: align }, fill && styles.fill, style]} {...props} />
  );
}

export function Divider({ color = colors.hairline }) {
  return <View style={[styles.divider, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { alignItems: 'center', justifyContent: 'space-between', rowGap: 2, columnGap: space.sm },
  fill: { flex: 1, minWidth: 0 },
  divider: { height: 1 },
});
