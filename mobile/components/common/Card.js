import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../styles/theme.js';
import { Divider, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Card({ title, accessory, onPress, style, children, ...props }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface onPress={onPress} style={[styles.card, style]} {...props}>
      {title && <SectionHeading title={title} accessory={accessory} />}
      {children}
    </Surface>
  );
}

export function SectionHeading({ title, accessory }) {
  return (
    <Row justify="space-between">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

/** A card of rows with a hairline between each two. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  group: { gap: space.xs, paddingVertical: space.sm },
});
