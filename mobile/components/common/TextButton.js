import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function TextButton({
  label,
  icon,
  trailingIcon,
  tone = 'primary',
  variant = 'strong',
  justify = 'center',
  ...props
}) {
  return (
    <Touchable {...props}>
      <Row gap="xs" justify={justify}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant={variant} tone={tone}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </Row>
    </Touchable>
  );
}
