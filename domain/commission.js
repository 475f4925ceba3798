import { EXPIRY_REMINDER_DAYS } from './limits.js';
import { addCalendarDays, getLocalDate } from './timeZones.js';

export const COMMISSION_EXPIRED_MESSAGE = 'Update your commission to make offers.';

/** `expiryDate` is valid through the end of that day in `timeZone`. Null never expires. */
export const isExpired = (expiryDate, timeZone, instant) =>
  expiryDate !== null && expiryDate < getLocalDate(instant, timeZone);

export const isExpiringSoon = (expiryDate, timeZone, now) =>
  expiryDate !== null &&
  !isExpired(expiryDate, timeZone, now) &&
  expiryDate <= addCalendarDays(getLocalDate(now, timeZone), EXPIRY_REMINDER_DAYS);

export const isCommissionExpired = ({ commissionExpiry, timeZone }, instant) =>
  isExpired(commissionExpiry, timeZone, instant);
