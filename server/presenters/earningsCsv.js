import { formatDecimal } from '@embossa/domain/money.js';
import { getLocalDate } from '@embossa/domain/timeZones.js';
import { stringify } from 'csv-stringify/sync';

const COLUMNS = [
  'Date',
  'Document',
  'City',
  'State',
  'Journal entries',
  'Notarial amount',
  'Travel amount',
  'Total',
  'Payout status',
];

const buildRow = ({ job, amountCents, earnedAt, status }, timeZone) => [
  getLocalDate(earnedAt, timeZone),
  job.documentType,
  job.city,
  job.state,
  job.completion.journalEntries,
  formatDecimal(amountCents - job.acceptedOffer.travelCents),
  formatDecimal(job.acceptedOffer.travelCents),
  formatDecimal(amountCents),
  status,
];

/** The byte order mark makes Excel read UTF-8, and escape_formulas keeps users' text inert. */
export const presentEarningsCsv = ({ payouts, timeZone }, year) => ({
  name: `embossa-earnings-${year}.csv`,
  mime: 'text/csv',
  content: stringify([COLUMNS, ...payouts.map((payout) => buildRow(payout, timeZone))], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  }),
});
