import {
  advanceToReviewStep,
  completeDocumentStep,
  completeLocationStep,
  payByCard,
} from '../support/flows.js';
import {
  fillField,
  getButton,
  getField,
  getText,
  pressButton,
  selectFile,
  selectMenuItem,
  selectOption,
} from '../support/ui.js';

// Every step, sheet and state that takes some taps to reach. A step is the name of a button to
// press, or a function of the page.

const defineScenes = (role, stepsByName) =>
  Object.entries(stepsByName).map(([name, [path, ...steps]]) => ({
    name: `${role}-${name}`,
    role,
    path,
    steps,
  }));

const createOptionStep = (name) => (page) => selectOption(page, name);
const createMenuStep = (name) => (page) => selectMenuItem(page, name);
const createFillStep = (name, text) => (page) => fillField(page, name, text);
const createWaitStep = (text) => (page) => getText(page, text).waitFor();
const waitForFrame = (page) => page.frameLocator('iframe').getByRole('button').first().waitFor();

const TO_TIME_STEP = [completeDocumentStep, completeLocationStep];
const SAMPLE_FILE = {
  name: 'Bond.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};

export const performStep = (page, step) =>
  typeof step === 'function' ? step(page) : getButton(page, step).first().click();

export const INTERACTION_SCENES = [
  ...defineScenes('guest', {
    'browse-nearby': ['/browse', 'Use my location', createWaitStep('Austin, TX 78701')],
    'browse-notaries': ['/browse', 'Use my location', createOptionStep('Notaries')],
    'browse-zip-sheet': ['/browse', /^Search near/],
    'browse-distance-sheet': ['/browse', /^Distance/],
    'create-notary-errors': ['/create-account', createOptionStep(/^I am a notary/), 'Send code'],
    'commission-state-sheet': [
      '/create-account',
      createOptionStep(/^I am a notary/),
      /^Commission state/,
    ],
    code: [
      '/sign-in',
      createFillStep('Mobile number', '512 555 0199'),
      'Send code',
      (page) => getField(page, 'Code').waitFor(),
    ],
  }),
  ...defineScenes('client', {
    'post-document-other': ['/post', createOptionStep('Other'), 'Continue'],
    'post-language-sheet': ['/post', /^Language/],
    'post-place-empty': ['/post', completeDocumentStep],
    'post-place': [
      '/post',
      completeDocumentStep,
      createFillStep('Street, city and ZIP', '1400 Juniper St, Austin TX 78704'),
      createWaitStep('Central Time'),
    ],
    'post-place-error': [
      '/post',
      completeDocumentStep,
      (page) => completeLocationStep(page, 'zzzz'),
    ],
    'post-time': [
      '/post',
      ...TO_TIME_STEP,
      createOptionStep('Thursday, February 4'),
      createOptionStep(/^Afternoon/),
    ],
    'post-time-other-zone': [
      '/post',
      completeDocumentStep,
      (page) => completeLocationStep(page, '1 Bay Rd, Miami, FL 33139'),
      createOptionStep('Tuesday, February 2'),
      createOptionStep(/^Evening/),
    ],
    'post-calendar-sheet': ['/post', ...TO_TIME_STEP, createOptionStep('More days')],
    'post-time-sheet': ['/post', ...TO_TIME_STEP, /^From/],
    'post-review': ['/post', advanceToReviewStep],
    'post-preview-sheet': ['/post', advanceToReviewStep, 'See what notaries will see'],
    'edit-warning-sheet': [
      '/jobs/:open/edit',
      'Edit document',
      'Fewer witnesses',
      'Continue',
      'Save changes',
    ],
    'sort-offers-sheet': ['/jobs/:open', /^Sort offers/],
    'accept-sheet': ['/jobs/:open', 'Accept'],
    'card-sheet': ['/jobs/:open/pay/:offerId', /^Pay/, waitForFrame],
    'payment-refused': [
      '/jobs/:open/pay/:offerId',
      (page) => payByCard(page, 'Refuse'),
      createWaitStep('Your card was refused'),
    ],
    'payment-unfinished': [
      '/jobs/:open/pay/:offerId',
      /^Pay/,
      'Close',
      createWaitStep("wasn't finished"),
    ],
    'job-menu': ['/jobs/:scheduled', 'More options'],
    'cancel-sheet': ['/jobs/:scheduled', createMenuStep('Cancel job')],
    'new-time-sheet': ['/jobs/:scheduled', createMenuStep('Propose a new time')],
    'report-sheet': ['/jobs/:scheduled', createMenuStep(/^Report/)],
    'block-sheet': [
      '/jobs/:scheduled',
      createMenuStep(/^Block/),
      (page) => page.getByRole('checkbox', { name: /^Also end/ }).click(),
    ],
    'job-on-the-way': ['/jobs/:enRoute'],
    'job-time-proposed': ['/jobs/:proposed'],
    'job-no-offers': ['/jobs/:unoffered'],
    'no-show-sheet': ['/jobs/:late', "Notary didn't come"],
    'not-started-sheet': ['/jobs/:startedEarly', "This hasn't started"],
    'dispute-sheet': ['/jobs/:completed/receipt', 'Dispute this charge'],
    'file-source-sheet': ['/jobs/:scheduled', 'Share a file'],
    'remove-file-sheet': ['/jobs/:scheduled', /^Remove /],
    'file-viewer': ['/jobs/:scheduled/chat', /\.pdf/, waitForFrame],
    'photo-sheet': ['/profile', 'Change photo'],
    'sign-out-sheet': ['/profile', 'Sign out'],
    'discard-sheet': ['/profile/edit', createFillStep('Full name', 'M'), 'Back'],
    'deletion-request-sheet': ['/profile/deletion-request', 'Request data deletion'],
  }),
  ...defineScenes('notary', {
    'document-filter-sheet': ['/nearby', 'All documents'],
    'make-offer-filled': [
      '/jobs/:unoffered/offer',
      createFillStep('Your price', '1,250'),
      createFillStep('Message', 'Call 512-555-0142'),
      (page) => pressButton(page, 'Send offer'),
    ],
    offers: ['/jobs', createOptionStep(/^Offers/)],
    history: ['/jobs', createOptionStep('History')],
    'withdraw-sheet': ['/jobs/:open', 'Withdraw offer'],
    'arrival-sheet': ['/jobs/:scheduled', 'On my way'],
    'early-start-sheet': ['/jobs/:scheduled', 'Start'],
    'cancel-sheet': ['/jobs/:scheduled', createMenuStep("Can't make it")],
    'complete-sheet': ['/jobs/:in_progress', 'Complete'],
    'incomplete-sheet': ['/jobs/:in_progress', createMenuStep("Couldn't complete")],
    'export-sheet': ['/earnings', 'Export'],
    'add-credential-sheet': [
      '/profile/credentials',
      'Add a document',
      (page) => selectFile(page, SAMPLE_FILE),
      createWaitStep('What is this document?'),
    ],
  }),
  ...defineScenes('expiredNotary', {
    nearby: ['/nearby'],
    'make-offer': ['/nearby', 'Make offer'],
  }),
  ...defineScenes('unpaidNotary', {
    earnings: ['/earnings'],
    'payout-sheet': ['/earnings', 'Set up payouts', waitForFrame],
    'payout-owed': [
      '/profile/delete',
      'Delete account',
      'Delete for good',
      createWaitStep('still to be paid'),
    ],
  }),
  ...defineScenes('leavingClient', { 'deletion-pending': ['/profile/deletion-request'] }),
];
