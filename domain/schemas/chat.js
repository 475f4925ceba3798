import * as z from 'zod';
import { MESSAGE_MAX_LENGTH } from '../limits.js';
import { createMultilineField, idField } from './fields.js';

export const messageSchema = z
  .object({
    id: idField,
    jobId: idField,
    body: createMultilineField(MESSAGE_MAX_LENGTH).default(''),
    attachmentId: idField.nullish(),
  })
  .refine(({ body, attachmentId }) => body || attachmentId, {
    path: ['body'],
    error: 'Write a message or attach a file.',
  });

export const readReceiptSchema = z.object({ jobId: idField, seq: z.int32().nonnegative() });

export const typingSchema = z.object({ jobId: idField });

export const presenceSchema = z.object({ isForeground: z.boolean() });
