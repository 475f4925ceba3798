import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `tile` or `icon` names the leading icon, with or without its tile. `children` replace the chevron. */
export function ListRow({
  tile,
  icon,
  tone,
  title,
  detail,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...props
}) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface onPress={onPress} style={styles.row} {...props}>
      <Row>
        {tile && <IconTile icon={tile} tone={tone} />}
        {icon && <Icon name={icon} size={22} tone={tone} />}
        <Column fill>
          <Text variant="strong" tone={icon ? tone : undefined}>
            {title}
          </Text>
          {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
        </Column>
        {children ?? (hasChevron && <Icon name="chevron-forward" size={18} />)}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: space.xs },
});
