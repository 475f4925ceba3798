import { StyleSheet } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { IconTile } from './IconTile.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/** The opening of a form screen. */
export function Intro({ icon, tone, title, text }) {
  return (
    <Column gap="sm" style={styles.intro}>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <Text variant="title" role="heading">
        {title}
      </Text>
      {Boolean(text) && <Text color={colors.secondary}>{text}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: space.xs } });
