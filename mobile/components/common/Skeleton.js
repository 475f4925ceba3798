import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../styles/theme.js';
import { Card } from './Card.js';
import { Column, Row } from './Layout.js';

const CARD_OPACITIES = [1, 0.75, 0.45];

export function Skeleton() {
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row>
            <View style={[styles.block, styles.tile]} />
            <Column fill gap="sm">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
          <View style={styles.block} />
          <View style={[styles.block, styles.title]} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { height: 12, borderRadius: radii.field, backgroundColor: tones.neutral.background },
  tile: { width: 42, height: 42 },
  title: { width: '65%' },
  subtitle: { width: '40%' },
});
