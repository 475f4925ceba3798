import { useDisclosure } from '../../hooks/useDisclosure.js';
import { PickerField } from './PickerField.js';
import { SelectSheet } from './SelectSheet.js';

export function SelectField({ options, value, onChange, ...fieldProps }) {
  const sheet = useDisclosure();
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        text={selected?.label}
        placeholder="Choose"
        trailingIcon="chevron-down"
        onPress={sheet.open}
        {...fieldProps}
      />
      {sheet.isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
