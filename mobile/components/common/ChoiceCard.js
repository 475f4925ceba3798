import { StyleSheet } from 'react-native';
import { colors, space, tones } from '../../styles/theme.js';
import { Card } from './Card.js';
import { IconTile } from './IconTile.js';
import { Column, Row, SpreadRow } from './Layout.js';
import { Text } from './Text.js';

export function ChoiceCard({ isSelected, disabled, style, ...props }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      style={[style, isSelected && styles.selected, disabled && styles.disabled]}
      {...props}
    />
  );
}

/** One of two choices side by side, with the icon above the text. */
export function ChoiceTile({ icon, title, detail, ...props }) {
  return (
    <ChoiceCard style={styles.tile} {...props}>
      <IconTile icon={icon} isFilled={props.isSelected} />
      <Column>
        <Text variant="strong">{title}</Text>
        {detail && <Text variant="secondary">{detail}</Text>}
      </Column>
    </ChoiceCard>
  );
}

/** A full-width choice on one line. */
export function ChoiceRow({ icon, title, detail, ...props }) {
  return (
    <ChoiceCard style={styles.row} {...props}>
      <Row>
        <IconTile
          icon={icon}
          isFilled={props.isSelected}
          tone={props.disabled ? 'neutral' : 'primary'}
        />
        <SpreadRow fill>
          <Text variant="strong" color={props.disabled ? colors.secondary : colors.text}>
            {title}
          </Text>
          {detail && <Text variant="secondary">{detail}</Text>}
        </SpreadRow>
      </Row>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'flex-start', gap: space.sm, padding: 14 },
  row: { paddingVertical: 10, paddingHorizontal: 14 },
  selected: {
    borderColor: colors.primary,
    backgroundColor: tones.primary.background,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  disabled: { backgroundColor: tones.neutral.background },
});
