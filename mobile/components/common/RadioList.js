import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` are `{ value, label, detail? }`. */
export function RadioList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Row>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                tone={isSelected ? 'primary' : 'neutral'}
              />
              <Column fill>
                <Text variant={isSelected ? 'strong' : 'body'}>{option.label}</Text>
                {option.detail && <Text variant="secondary">{option.detail}</Text>}
              </Column>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A RadioList bound to field `name` of a react-hook-form. */
export function RadioField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message}>
      <RadioList value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: space.sm } });
