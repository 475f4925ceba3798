import * as z from 'zod';
import { REPORT_REASON_LABELS, REPORT_TARGET_TYPES } from '../catalog.js';
import { REASON_MAX_LENGTH } from '../limits.js';
import { createMultilineField, idField, makeOptional } from './fields.js';

export const reportSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES, 'Choose what to report.'),
  targetId: idField,
  reason: z.enum(Object.keys(REPORT_REASON_LABELS), 'Choose a reason.'),
  details: makeOptional(createMultilineField(REASON_MAX_LENGTH)),
});

export const blockSchema = z.object({
  userId: idField,
  cancelBookedJobs: z.boolean('Answer yes or no.').default(false),
});
