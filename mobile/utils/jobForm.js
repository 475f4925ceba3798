import {
  DEFAULT_LANGUAGE,
  getDocumentCategory,
  OTHER_DOCUMENT_TYPE,
} from '@embossa/domain/catalog.js';
import { getImpliedEndDate, resolveWindow } from '@embossa/domain/jobWindow.js';
import { formatDecimal } from '@embossa/domain/money.js';
import { createAmountInput } from '@embossa/domain/schemas/fields.js';
import { jobSchema } from '@embossa/domain/schemas/jobs.js';
import { formatLocality } from '@embossa/domain/text.js';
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
  const timing = {
    ...EMPTY_TIMING,
    date: getLocalDate(windowStart, timeZone),
    startTime: getLocalTime(windowStart, timeZone),
    endTime: getLocalTime(windowEnd, timeZone),
  };
  const endDate = getLocalDate(windowEnd, timeZone);
  // An end date that the times already imply is left out, so that it follows them when they change.
  return endDate === getImpliedEndDate(timing) ? timing : { ...timing, endDate };
}

/** `address` with `location` in place of whatever city, state and ZIP code it ended with. */
export function replaceLocality(address, location) {
  const withoutZip = address.replace(/[\s,]*\b\d{5}(-\d{4})?\W*$/, '');
  const cityIndex = withoutZip.toLowerCase().lastIndexOf(location.city.toLowerCase());
  const endsWithCity =
    cityIndex >= 0 &&
    ['', location.state].includes(
      withoutZip
        .slice(cityIndex + location.city.length)
        .replace(/\W/g, '')
        .toUpperCase(),
    );
  const street = endsWithCity
    ? withoutZip.slice(0, cityIndex)
    : withoutZip.replace(/(^|,)[^,\d]+,? [A-Z]{2}\W*$/, '');
  return [street.replace(/[\s,]+$/, ''), formatLocality(location)].filter(Boolean).join(', ');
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
