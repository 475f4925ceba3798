import { formatDecimal } from '@embossa/domain/money.js';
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

const buildRow = (payout) => [
  payout.earnedDate,
  payout.documentType,
  payout.city,
  payout.state,
  payout.journalEntries,
  formatDecimal(payout.amountCents - payout.travelCents),
  formatDecimal(payout.travelCents),
  formatDecimal(payout.amountCents),
  payout.status,
];

/** The byte order mark makes Excel read UTF-8, and escape_formulas keeps users' text inert. */
export const presentEarningsCsv = (payouts, year) => ({
  name: `embossa-earnings-${year}.csv`,
  mime: 'text/csv',
  content: stringify([COLUMNS, ...payouts.map(buildRow)], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  }),
});
