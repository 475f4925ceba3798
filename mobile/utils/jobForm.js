import {
  DEFAULT_LANGUAGE,
  getDocumentCategory,
  OTHER_DOCUMENT_TYPE,
} from '@embossa/domain/catalog.js';
import { resolveWindow } from '@embossa/domain/jobWindow.js';
import { formatDecimal } from '@embossa/domain/money.js';
import { createAmountInput } from '@embossa/domain/schemas/fields.js';
import { jobSchema } from '@embossa/domain/schemas/jobs.js';
import { getLocalDate, getLocalTime } from '@embossa/domain/timeZones.js';

export const EMPTY_TIMING = {
  preset: null,
  date: null,
  startTime: null,
  endDate: null,
  endTime: null,
};

export const EMPTY_JOB_FORM = {
  documentType: '',
  isOtherDocument: false,
  signerCount: 1,
  witnessCount: 0,
  language: DEFAULT_LANGUAGE,
  mode: 'mobile',
  address: '',
  location: null,
  arrivalDetails: '',
  timing: EMPTY_TIMING,
  budgetCents: '',
  notes: '',
};

/** The window isn't part of it, because it depends on the current time. See resolveFormWindow. */
export const jobFormSchema = jobSchema
  .omit({ windowStart: true, windowEnd: true })
  .extend({ budgetCents: createAmountInput(jobSchema.shape.budgetCents) });

export const buildGeocodeRequest = ({ address, mode }) => ({
  address,
  requireStreet: mode === 'mobile',
});

export function convertWindowToTiming({ windowStart, windowEnd }, timeZone) {
  const date = getLocalDate(windowStart, timeZone);
  const endDate = getLocalDate(windowEnd, timeZone);
  return {
    preset: null,
    date,
    startTime: getLocalTime(windowStart, timeZone),
    endDate: endDate === date ? null : endDate,
    endTime: getLocalTime(windowEnd, timeZone),
  };
}

export const convertJobToForm = (job) => ({
  documentType: job.documentType,
  isOtherDocument: getDocumentCategory(job.documentType) === OTHER_DOCUMENT_TYPE,
  signerCount: job.signerCount,
  witnessCount: job.witnessCount,
  language: job.language,
  mode: job.mode,
  address: job.address ?? '',
  location: {
    address: job.address,
    city: job.city,
    state: job.state,
    zip: job.zip,
    timeZone: job.timeZone,
  },
  arrivalDetails: job.arrivalDetails ?? '',
  timing: convertWindowToTiming(job, job.timeZone),
  budgetCents: job.budgetCents ? formatDecimal(job.budgetCents) : '',
  notes: job.notes ?? '',
});

function hasPublishedTiming({ timing, location }, job) {
  const published = convertWindowToTiming(job, job.timeZone);
  return (
    location.timeZone === job.timeZone &&
    Object.keys(published).every((key) => published[key] === timing[key])
  );
}

/** `{ window, error }` for the form's timing. An untouched timing keeps `editedJob`'s exact window. */
export function resolveFormWindow(values, now, editedJob) {
  if (editedJob && hasPublishedTiming(values, editedJob)) {
    return { window: { windowStart: editedJob.windowStart, windowEnd: editedJob.windowEnd } };
  }
  return resolveWindow(values.timing, values.location.timeZone, now, editedJob?.windowStart);
}

export const buildJobInput = (values, now, editedJob) => ({
  ...jobFormSchema.parse(values),
  ...resolveFormWindow(values, now, editedJob).window,
  address: values.location.address,
});
