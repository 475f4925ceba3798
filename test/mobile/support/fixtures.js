import { addHours } from '@embossa/domain/instants.js';

const getTimeFromNow = (hours) => addHours(Date.now(), hours).toISOString();

export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export const TOKEN = 'session-token';

export const CLIENT = {
  id: '11111111-1111-4111-8111-111111111111',
  role: 'client',
  displayName: 'Maya Chen',
  phone: '+15125550101',
  email: null,
  photoUrl: null,
  alertChannel: 'sms',
  createdAt: getTimeFromNow(-900),
  deletionRequestedAt: null,
};

const NOTARY = {
  id: '22222222-2222-4222-8222-222222222222',
  displayName: 'Dana Whitlock',
  photoUrl: null,
  ratingAvg: 4.9,
  ratingCount: 12,
  commissionState: 'TX',
  credentialsOnFile: ['insurance'],
};

const OFFER = {
  id: '33333333-3333-4333-8333-333333333333',
  status: 'accepted',
  priceCents: 8000,
  travelCents: 0,
  feeCents: 800,
  totalCents: 8800,
  proposedStart: getTimeFromNow(48),
  notary: NOTARY,
};

export const DOCUMENT = {
  id: '44444444-4444-4444-8444-444444444444',
  name: 'Deed.pdf',
  mime: 'application/pdf',
  sizeBytes: 2048,
  uploaderId: CLIENT.id,
  url: 'https://embossa.example/api/documents/44444444-4444-4444-8444-444444444444/file',
};

export const JOB = {
  id: '55555555-5555-4555-8555-555555555555',
  viewerRole: 'client',
  status: 'scheduled',
  documentType: 'Deed',
  mode: 'mobile',
  address: '1400 Juniper St, Austin, TX 78704',
  city: 'Austin',
  state: 'TX',
  zip: '78704',
  lat: 30.2428,
  lng: -97.7658,
  timeZone: 'America/Chicago',
  windowStart: getTimeFromNow(48),
  windowEnd: getTimeFromNow(52),
  appointmentAt: getTimeFromNow(48),
  signerCount: 1,
  witnessCount: 0,
  language: 'English',
  offerCount: 1,
  priceCents: 8000,
  client: CLIENT,
  notary: NOTARY,
  acceptedOfferId: OFFER.id,
  offers: [OFFER],
  documents: [DOCUMENT],
  payment: { status: 'held', offerId: OFFER.id, amountCents: 8800, refundedCents: 0 },
  timeline: [
    { id: 1, type: 'posted', actorRole: 'client', data: {}, createdAt: getTimeFromNow(-2) },
    {
      id: 2,
      type: 'scheduled',
      actorRole: 'system',
      data: { heldCents: 8800 },
      createdAt: getTimeFromNow(-1),
    },
  ],
};

export const MESSAGE_NOTIFICATION = {
  id: '66666666-6666-4666-8666-666666666666',
  type: 'message',
  jobId: JOB.id,
  title: 'Message from Dana',
  body: 'Running early',
};

const buildPage = (...items) => ({ items, nextCursor: null });

export const DEFAULT_RESPONSES = {
  'GET /health/live': {},
  'GET /api/me': CLIENT,
  'PATCH /api/me': CLIENT,
  'GET /api/me/counts': {},
  'GET /api/me/addresses': buildPage(),
  'GET /api/me/jobs': buildPage(JOB),
  [`GET /api/jobs/${JOB.id}`]: JOB,
  [`GET /api/jobs/${JOB.id}/messages`]: { ...buildPage(), otherReadSeq: 0 },
  'POST /api/me/notifications/read': {},
  'POST /api/auth/codes': {},
  'POST /api/auth/sign-in': { token: TOKEN, user: CLIENT },
  'POST /api/auth/sign-out': {},
};
