// Accounts
export const CODE_LENGTH = 6;
export const CODE_TTL_MINUTES = 10;
export const CODE_MAX_ATTEMPTS = 5;
export const SESSION_TOKEN_BYTES = 32;
export const SESSION_IDLE_DAYS = 30;
export const NAME_MAX_LENGTH = 60;
export const BIO_MAX_LENGTH = 400;
export const SERVICE_RADIUS_MILES = { min: 5, max: 100, initial: 25 };
export const EXPIRY_REMINDER_DAYS = 30;
export const CREDENTIALS_PER_NOTARY = 20;

// Posting
export const DOCUMENT_TYPE_MAX_LENGTH = 60;
export const ADDRESS_MAX_LENGTH = 300;
export const ARRIVAL_DETAILS_MAX_LENGTH = 500;
export const NOTES_MAX_LENGTH = 1000;
export const SIGNER_COUNT = { min: 1, max: 10 };
export const WITNESS_COUNT = { min: 0, max: 2 };
export const WINDOW_MIN_LEAD_HOURS = 1;
export const WINDOW_MAX_LEAD_DAYS = 365;
export const ZIP_MISMATCH_MILES = 50;
export const BROWSE_RADII_MILES = [5, 10, 25, 50];
export const PRICE_GUIDE_RADIUS_MILES = 50;
export const PRICE_GUIDE_MIN_SAMPLES = 5;

// Offers
export const PRICE_CENTS = { min: 100, max: 500_000 };
export const OFFER_MESSAGE_MAX_LENGTH = 500;
export const BOOKING_CONFLICT_MINUTES = 30;
export const BOOKING_WARNING_MINUTES = 120;

// Tracking
export const EARLY_START_HOURS = 2;
export const FIRST_REMINDER_HOURS = 24;
export const FINAL_REMINDER_HOURS = 1;
export const OVERDUE_REMINDER_HOURS = 24;
export const ABANDONMENT_HOURS = 72;
export const NO_SHOW_MINUTES = 30;
export const NO_SHOW_EN_ROUTE_MINUTES = 60;
export const ETA_MAX_MINUTES = 240;
export const REASON_MAX_LENGTH = 500;
export const REVIEW_STARS = { min: 1, max: 5 };
export const REVIEW_MAX_LENGTH = 1000;

// Money
export const PLATFORM_FEE_PERCENT = 10;
export const FREE_CANCELLATION_HOURS = 24;
export const PAYMENT_ATTEMPT_TTL_MINUTES = 15;
export const HOLD_RENEWAL_LEAD_HOURS = 24;
export const CAPTURE_RETRY_HOURS = 24;
export const DISPUTE_HOURS = 48;

// Chat, files and alerts
export const MESSAGE_MAX_LENGTH = 2000;
export const CHAT_OPEN_DAYS = 30;
export const FILE_MAX_MEGABYTES = 20;
export const FILE_MAX_BYTES = FILE_MAX_MEGABYTES * 1024 * 1024;
export const FILE_NAME_MAX_LENGTH = 255;
export const FILES_PER_JOB = 50;
export const NEW_JOB_SMS_PER_DAY = 5;
export const QUIET_HOURS = { start: 21, end: 8 };

// Deletion
export const DELETION_UNDO_DAYS = 7;
export const DELETION_FORCE_DAYS = 29;
export const DELETION_DEADLINE_DAYS = 30;
export const DISPUTED_CHAT_RETENTION_DAYS = 30;

export const PAGE_SIZE = 20;
