import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, space, typography } from '../../styles/theme.js';
import { Field, fieldStyles } from './Field.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const INPUT_TYPES = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
  zip: { autoComplete: 'postal-code', inputMode: 'numeric' },
  address: { autoComplete: 'street-address', autoCapitalize: 'words', autoCorrect: false },
  amount: { inputMode: 'decimal' },
};

/** A text input bound to field `name` of a react-hook-form. `limit` shows a character counter. */
export function TextField({
  control,
  name,
  type,
  label,
  isOptional,
  hint,
  icon,
  limit,
  multiline,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const counter = limit && (
    <Text variant="caption" tone={value.length > limit ? 'danger' : undefined}>
      {value.length} / {limit}
    </Text>
  );

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field
      label={label}
      isOptional={isOptional}
      accessory={counter}
      hint={hint}
      error={error?.message}
    >
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} tone="primary" />}
        {type === 'amount' && (
          <Text variant="strong" color={colors.secondary}>
            $
          </Text>
        )}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          style={[styles.input, multiline && styles.multiline]}
          {...INPUT_TYPES[type]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The surrounding box shows the focus. A lineHeight would misalign single-line text on iOS.
  input: {
    ...typography.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 80, maxHeight: 180, textAlignVertical: 'top' },
});
