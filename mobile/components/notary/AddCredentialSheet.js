import { CREDENTIAL_LABELS } from '@embossa/domain/catalog.js';
import { commissionSchema } from '@embossa/domain/schemas/accounts.js';
import { credentialSchema } from '@embossa/domain/schemas/files.js';
import { useController } from 'react-hook-form';
import { useUploadCredential } from '../../hooks/files.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { convertToOptions } from '../../utils/labels.js';
import { FormSheet } from '../common/ConfirmSheet.js';
import { RadioField } from '../common/RadioList.js';
import { ExpiryField } from './CommissionFields.js';

const KIND_OPTIONS = convertToOptions(CREDENTIAL_LABELS);
const FORM_SCHEMA = credentialSchema
  .pick({ kind: true })
  .extend({ expiry: commissionSchema.shape.commissionExpiry });

export function AddCredentialSheet({ file, onClose }) {
  const uploadCredential = useUploadCredential();
  const form = useValidatedForm({
    schema: FORM_SCHEMA,
    defaultValues: { kind: null, expiry: '' },
    onSubmit({ kind, expiry }) {
      uploadCredential(file, expiry ? { kind, expiry } : { kind });
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'expiry' });

  return (
    <FormSheet
      form={form}
      title="What is this document?"
      text={file.name}
      confirmLabel="Upload"
      onClose={onClose}
    >
      <RadioField
        control={form.control}
        name="kind"
        label="Kind of document"
        options={KIND_OPTIONS}
      />
      <ExpiryField
        label="Expiry date"
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
