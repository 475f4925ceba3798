import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function IconText({ icon, color, fill, children }) {
  return (
    <Row gap="sm" fill={fill}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color}>
        {children}
      </Text>
    </Row>
  );
}
