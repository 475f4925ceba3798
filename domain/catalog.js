export const STANDARD_DOCUMENT_TYPES = ['Power of Attorney', 'Deed', 'Affidavit', 'Loan Package'];
export const OTHER_DOCUMENT_TYPE = 'Other';
export const DOCUMENT_CATEGORIES = [...STANDARD_DOCUMENT_TYPES, OTHER_DOCUMENT_TYPE];

export const getDocumentCategory = (documentType) =>
  STANDARD_DOCUMENT_TYPES.includes(documentType) ? documentType : OTHER_DOCUMENT_TYPE;

export const ROLES = ['client', 'notary'];

export const MODE_LABELS = { mobile: 'Mobile', in_person: 'In person' };

export const STATUS_LABELS = {
  open: 'Open',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
  expired: 'Expired',
};
export const BOOKED_STATUSES = ['scheduled', 'in_progress'];
export const ENDED_STATUSES = ['completed', 'cancelled', 'expired'];

export const DEFAULT_LANGUAGE = 'English';
export const LANGUAGES = [
  DEFAULT_LANGUAGE,
  'Spanish',
  'Mandarin',
  'Cantonese',
  'Vietnamese',
  'Tagalog',
  'Arabic',
  'French',
  'Korean',
  'Russian',
  'Portuguese',
  'Haitian Creole',
  'Hindi',
  'Urdu',
  'German',
  'American Sign Language',
];

export const CREDENTIAL_LABELS = {
  commission: 'Commission certificate',
  insurance: 'E&O insurance',
  bond: 'Bond',
  other: 'Other document',
};

export const ALERT_CHANNELS = ['sms', 'email', 'none'];

export const FILE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export const REPORT_TARGET_TYPES = ['job', 'profile', 'review', 'message'];
export const REPORT_REASON_LABELS = {
  fraud: 'Fraud or a scam',
  abuse: 'Harassment or abuse',
  misleading: 'False or misleading',
  spam: 'Spam',
  other: 'Something else',
};

export const DECLINE_REASON_LABELS = {
  other_accepted: 'The client chose another offer.',
  job_edited: 'The client changed the job. You can offer again.',
  start_passed: 'The time you proposed has passed. You can offer again.',
  job_ended: 'The job ended without a booking.',
  unavailable: 'The job is no longer available to you.',
};
