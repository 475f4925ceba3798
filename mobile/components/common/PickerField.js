import { colors } from '../../styles/theme.js';
import { Field, fieldStyles } from './Field.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Looks like a text field, and opens a picker. */
export function PickerField({ text, placeholder, icon, trailingIcon, onPress, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text || placeholder}`}
        onPress={onPress}
        style={[fieldStyles.box, fieldProps.error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} color={colors.text} />}
        <Column fill>
          <Text color={text ? colors.text : colors.muted}>{text || placeholder}</Text>
        </Column>
        {trailingIcon && <Icon name={trailingIcon} size={16} />}
      </Touchable>
    </Field>
  );
}
