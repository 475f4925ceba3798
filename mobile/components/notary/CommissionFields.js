import { STATE_NAMES } from '@embossa/domain/states.js';
import { useController } from 'react-hook-form';
import { convertToOptions } from '../../utils/labels.js';
import { Checkbox } from '../common/Checkbox.js';
import { DateTimeField } from '../common/DateTimeField.js';
import { Column } from '../common/Layout.js';
import { SelectField } from '../common/SelectField.js';
import { TextField } from '../common/TextField.js';

const STATE_OPTIONS = convertToOptions(STATE_NAMES);

/** `value` is a date, "" while none is chosen, or null for no expiry. */
export function ExpiryField({ label, value, error, onChange }) {
  return (
    <Column>
      <DateTimeField
        mode="date"
        label={label}
        placeholder={value === null ? 'Never' : 'Choose'}
        value={value}
        error={error}
        onChange={onChange}
      />
      <Checkbox
        label="No expiry"
        isChecked={value === null}
        onChange={(isChecked) => onChange(isChecked ? null : '')}
      />
    </Column>
  );
}

export function CommissionFields({ control }) {
  const state = useController({ control, name: 'commissionState' });
  const expiry = useController({ control, name: 'commissionExpiry' });
  return (
    <>
      <SelectField
        label="Commission state"
        options={STATE_OPTIONS}
        value={state.field.value}
        error={state.fieldState.error?.message}
        onChange={state.field.onChange}
      />
      <TextField
        control={control}
        name="commissionNumber"
        label="Commission number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ExpiryField
        label="Commission expiry"
        value={expiry.field.value}
        error={expiry.fieldState.error?.message}
        onChange={expiry.field.onChange}
      />
    </>
  );
}
