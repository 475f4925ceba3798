import { DOCUMENT_CATEGORIES } from '@embossa/domain/catalog.js';
import { formatCount } from '@embossa/domain/text.js';
import { formatDate, formatDateTime, formatWindow } from '@embossa/domain/timeFormat.js';

/** The zone name by which Luxon means the device's time zone. */
export const DEVICE_ZONE = 'system';

export const ON_FILE_LABELS = {
  insurance: 'Insurance on file',
  bond: 'Bond on file',
  commission: 'Certificate on file',
};

/** `{ a: 'A' }` → `[{ value: 'a', label: 'A' }]` */
export const convertToOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const listDocumentOptions = (allLabel) => [
  { value: null, label: allLabel },
  ...DOCUMENT_CATEGORIES.map((value) => ({ value, label: value })),
];

export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const appendCount = (label, count) => (count ? `${label} ${count}` : label);

export const formatWitnessCount = (count) => formatCount(count, 'witness', 'witnesses');

/** The appointment of a booked job, otherwise its window. */
export const formatJobTime = (job, now) =>
  job.appointmentAt ? formatDateTime(job.appointmentAt, job.timeZone, now) : formatWindow(job, now);

export const describeCommission = ({ commissionState, commissionNumber, commissionExpiry }) =>
  joinDetails(
    commissionState,
    `No. ${commissionNumber}`,
    commissionExpiry ? `until ${formatDate(commissionExpiry)}` : 'no expiry',
  );

export function describeFile({ mime, sizeBytes }) {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return joinDetails(
    mime.split('/')[1].toUpperCase(),
    kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`,
  );
}

/** Splits the geocoder's "street, city, ST 12345". `street` is "" if there is none. */
export function splitAddress(address) {
  const parts = address.split(', ');
  return { street: parts.slice(0, -2).join(', '), locality: parts.slice(-2).join(', ') };
}
