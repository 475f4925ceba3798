import * as z from 'zod';
import { CREDENTIAL_LABELS } from '../catalog.js';
import { FILE_MAX_MEGABYTES, FILE_NAME_MAX_LENGTH } from '../limits.js';
import { createDateField, createLineField, idField } from './fields.js';

export const FILE_TOO_LARGE_MESSAGE = `That file is larger than ${FILE_MAX_MEGABYTES} MB.`;

/** The text parts of a multipart upload. A repeated `id` returns the first upload. */
export const uploadSchema = z.object({
  id: idField.optional(),
  // The name becomes a filename on the recipient's device, so it must not be a path.
  name: createLineField(FILE_NAME_MAX_LENGTH, 'The file needs a name.')
    .overwrite((name) => name.replace(/[/\\]/g, '-'))
    .describe('Defaults to the filename of the file part.'),
});

export const credentialSchema = uploadSchema.extend({
  kind: z.enum(Object.keys(CREDENTIAL_LABELS), 'Choose the kind of document.'),
  expiry: createDateField('Choose the expiry date.').optional(),
});
