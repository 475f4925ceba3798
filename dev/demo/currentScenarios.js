import { addHours, addMinutes, roundUpToMinutes } from '@embossa/domain/instants.js';
import { getDemoTime } from './time.js';

const HOME_ADDRESS = '1400 Juniper St, Austin, TX 78704';

const listMayaScenarios = (now) =>
  [
    {
      documentType: 'Power of Attorney',
      address: HOME_ADDRESS,
      witnessCount: 2,
      budgetCents: 9000,
      notes: 'Six pages, already printed.',
      arrivalDetails: 'Room 412. Check in at the front desk.',
      postedAt: addHours(now, -2),
      windowStart: getDemoTime(now, 3, 12),
      windowHours: 5,
      offers: [
        {
          notary: 'dana',
          priceCents: 8000,
          travelCents: 4500,
          delayHours: 1,
          message: 'I do bedside signings every week and will bring both witnesses.',
        },
        {
          notary: 'luis',
          priceCents: 7000,
          travelCents: 3000,
          delayHours: 3.5,
          message: 'I can be there after lunch, witnesses included.',
        },
      ],
    },
    {
      documentType: 'Deed',
      address: '512 Cypress Bend, Austin, TX 78703',
      arrivalDetails: 'Gate code 4821.',
      postedAt: addHours(now, -5),
      windowStart: roundUpToMinutes(addHours(now, 12), 30),
      offers: [
        { notary: 'dana', priceCents: 8000, travelCents: 3500 },
        { notary: 'marcus', priceCents: 9500 },
      ],
      messages: [
        { from: 'dana', body: 'Could you send the deed ahead, so I can check the page count?' },
        { from: 'maya', fileName: 'Warranty deed' },
        { from: 'dana', body: "Got it, thank you. Please leave it unsigned until I'm there." },
      ],
      outcome: 'scheduled',
    },
    {
      documentType: 'Affidavit',
      address: HOME_ADDRESS,
      postedAt: addHours(now, -28),
      windowStart: roundUpToMinutes(addMinutes(now, -30), 15),
      offers: [{ notary: 'dana', priceCents: 8000, travelCents: 4000 }],
      messages: [{ from: 'maya', body: 'Visitor parking is behind the building.' }],
      outcome: 'in_progress',
    },
    {
      documentType: 'Loan Package',
      address: HOME_ADDRESS,
      signerCount: 2,
      postedAt: getDemoTime(now, -4, 9),
      windowStart: getDemoTime(now, -1, 15),
      offers: [{ notary: 'marcus', priceCents: 15000, travelCents: 4000, delayHours: 1 }],
      messages: [{ from: 'marcus', body: "I'll bring two printed copies." }],
      outcome: 'completed',
    },
    {
      documentType: 'Deed',
      mode: 'in_person',
      address: '78704',
      postedAt: getDemoTime(now, -12, 10),
      windowStart: getDemoTime(now, -8, 13),
      offers: [{ notary: 'priya', priceCents: 2500 }],
      outcome: 'cancelled',
    },
    {
      documentType: 'Vehicle title',
      address: HOME_ADDRESS,
      budgetCents: 1500,
      postedAt: getDemoTime(now, -21, 9),
      windowStart: getDemoTime(now, -20, 8),
    },
  ].map((scenario) => ({ client: 'maya', ...scenario }));

const listMarketScenarios = (now) =>
  [
    {
      client: 'nora',
      documentType: 'Deed',
      address: '2904 Redbud Walk 78722',
      budgetCents: 7500,
      windowStart: getDemoTime(now, 4, 8),
    },
    {
      client: 'victor',
      documentType: 'Loan Package',
      address: '88 Larkspur Dr 78745',
      signerCount: 2,
      budgetCents: 17500,
      notes: 'A refinance of about 120 pages. The lender wants scans the same day.',
      windowStart: getDemoTime(now, 1, 17),
      windowHours: 3,
    },
    {
      client: 'hannah',
      documentType: 'Affidavit',
      mode: 'in_person',
      address: '78758',
      budgetCents: 1500,
      windowStart: getDemoTime(now, 5, 8),
      offers: [{ notary: 'dana', priceCents: 1000, delayHours: 2 }],
    },
    {
      client: 'omar',
      documentType: 'Travel consent for a minor',
      address: '615 Saltgrass Ave 78741',
      language: 'Spanish',
      signerCount: 2,
      windowStart: getDemoTime(now, 6, 12),
      windowHours: 5,
      offers: [
        { notary: 'luis', priceCents: 5500 },
        { notary: 'sofia', priceCents: 5000 },
      ],
    },
    {
      client: 'june',
      documentType: 'Power of Attorney',
      address: '300 Old Mill Crossing 78664',
      witnessCount: 1,
      budgetCents: 11000,
      windowStart: getDemoTime(now, 9, 8),
    },
    {
      client: 'nora',
      documentType: 'Loan Package',
      address: '41 Cedar Elm Ct 78731',
      signerCount: 2,
      windowStart: getDemoTime(now, 2, 15),
      offers: [{ notary: 'dana', priceCents: 17500, travelCents: 4000 }],
      outcome: 'scheduled',
    },
    {
      client: 'victor',
      documentType: 'Deed',
      address: '88 Larkspur Dr 78745',
      postedAt: getDemoTime(now, -3, 11),
      windowStart: getDemoTime(now, -1, 18),
      offers: [{ notary: 'ben', priceCents: 9000 }],
      outcome: 'completed',
      dispute: { reason: 'The county rejected the deed because the stamp is smudged.' },
    },
  ].map((scenario, index) => ({ postedAt: addHours(now, -3 - index), ...scenario }));

/** The jobs around `now`. dev/README.md maps them to the acceptance checks. */
export const listCurrentScenarios = (now) => [
  ...listMayaScenarios(now),
  ...listMarketScenarios(now),
];
