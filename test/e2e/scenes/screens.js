// Every screen that a link opens. `:open`, `:scheduled` and so on stand for the ids of datasets.js.

const defineScreens = (role, pathsByName) =>
  Object.entries(pathsByName).map(([name, path]) => ({ name: `${role}-${name}`, role, path }));

const SHARED_PATHS = {
  jobs: '/jobs',
  'job-open': '/jobs/:open',
  'job-scheduled': '/jobs/:scheduled',
  'job-in-progress': '/jobs/:in_progress',
  'job-completed': '/jobs/:completed',
  'job-cancelled': '/jobs/:cancelled',
  receipt: '/jobs/:completed/receipt',
  'receipt-cancelled': '/jobs/:cancelled/receipt',
  chats: '/chats',
  chat: '/jobs/:scheduled/chat',
  notifications: '/notifications',
  profile: '/profile',
  'edit-profile': '/profile/edit',
  alerts: '/profile/alerts',
  'delete-account': '/profile/delete',
};

export const SCREEN_SCENES = [
  ...defineScreens('guest', {
    welcome: '/',
    browse: '/browse',
    'sign-in': '/sign-in',
    'create-account': '/create-account',
    'job-open': '/jobs/:open',
    notary: '/notaries/:notaryId',
    privacy: '/legal/privacy',
    terms: '/legal/terms',
    about: '/legal/about',
  }),
  ...defineScreens('client', {
    ...SHARED_PATHS,
    browse: '/browse',
    'post-document': '/post',
    'job-expired': '/jobs/:expired',
    'edit-job': '/jobs/:open/edit',
    payment: '/jobs/:open/pay/:offerId',
    review: '/jobs/:completed/review',
    'chat-read-only': '/jobs/:cancelled/chat',
    'change-phone': '/profile/phone',
    'change-email': '/profile/email',
    blocked: '/profile/blocked',
    'deletion-request': '/profile/deletion-request',
  }),
  ...defineScreens('notary', {
    ...SHARED_PATHS,
    nearby: '/nearby',
    'make-offer': '/jobs/:unoffered/offer',
    earnings: '/earnings',
    commission: '/profile/commission',
    credentials: '/profile/credentials',
    'service-area': '/profile/service-area',
    reviews: '/notaries/:notaryId?showsReviewsOnly=true',
  }),
];
