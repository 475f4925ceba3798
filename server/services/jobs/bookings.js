import { findBookingWithin } from '@embossa/domain/appointments.js';
import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { BOOKING_CONFLICT_MINUTES } from '@embossa/domain/limits.js';
import { Op } from 'sequelize';
import { ConflictError } from '../../errors.js';

export class BookingConflictError extends ConflictError {
  constructor(role) {
    const subject = role === 'notary' ? 'You have' : 'The notary has';
    super(
      'booking_conflict',
      `${subject} another signing within ${BOOKING_CONFLICT_MINUTES} minutes of that time.`,
    );
  }
}

/** The result holds until commit only if the caller has locked the notary with lockUser. */
export async function hasBookingConflict({ models, transaction }, { notaryId, jobId, start }) {
  const bookings = await models.Job.findAll({
    attributes: ['appointmentAt'],
    where: { notaryId, status: BOOKED_STATUSES, id: { [Op.ne]: jobId } },
    transaction,
  });
  return Boolean(findBookingWithin(bookings, start, BOOKING_CONFLICT_MINUTES));
}
